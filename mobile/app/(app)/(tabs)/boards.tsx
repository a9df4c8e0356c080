export { BoardsScreen as default } from '@/modules/boards/BoardsScreen';
