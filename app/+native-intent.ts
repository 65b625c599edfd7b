export { redirectSystemPath } from '@/modules/shell';
