export { ModuleListScreen } from './list/ModuleListScreen';
export { NewModuleScreen } from './list/NewModuleScreen';
export { ModuleScreen } from './ModuleScreen';
