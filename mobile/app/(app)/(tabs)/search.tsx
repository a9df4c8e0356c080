export { SearchScreen as default } from '@/modules/search/SearchScreen';
