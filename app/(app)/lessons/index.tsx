export { ModuleListScreen as default } from '@/modules/lessons';
