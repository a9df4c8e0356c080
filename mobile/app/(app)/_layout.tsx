export { SignedInLayout as default } from '@/modules/shell/SignedInLayout';
