export { JoinScreen as default } from '@/modules/account/JoinScreen';
