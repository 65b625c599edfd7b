import { lazy } from 'react';

import type * as screens from './ui/screens';

// One download for all three, since the bundler puts what two downloads share into the first.
function lazyScreen(name: keyof typeof screens) {
  return lazy(async () => ({ default: (await import('./ui/screens'))[name] }));
}

export const ModuleListScreen = lazyScreen('ModuleListScreen');
export const ModuleScreen = lazyScreen('ModuleScreen');
export const NewModuleScreen = lazyScreen('NewModuleScreen');
