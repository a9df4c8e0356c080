export { CardScreen as default } from '@/modules/card/CardScreen';
