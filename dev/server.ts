import { runUntilSignalled } from '@/backend/platform/process';

import { launchDevServer } from './launch';

runUntilSignalled(launchDevServer);
