import '@expo/metro-runtime';
import '@/config/zod';

import { registerRootComponent } from 'expo';

import { Root } from '@/Root';

import { DevFrame } from './DevFrame';
import { devPorts } from './ports';

function SaywrenDev() {
  return <Root ports={devPorts} wrapper={DevFrame} />;
}

registerRootComponent(SaywrenDev);
