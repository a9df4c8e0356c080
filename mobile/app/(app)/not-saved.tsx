export { NotSavedScreen as default } from '@/modules/shell/NotSavedScreen';
