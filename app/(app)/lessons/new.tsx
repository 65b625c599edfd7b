export { NewModuleScreen as default } from '@/modules/lessons';
