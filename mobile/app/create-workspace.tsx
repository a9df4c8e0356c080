export { CreateWorkspaceScreen as default } from '@/modules/account/CreateWorkspaceScreen';
