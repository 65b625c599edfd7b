export { ModuleScreen as default } from '@/modules/lessons';
