export { SignedOutLayout as default } from '@/modules/shell';
