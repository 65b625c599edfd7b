import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';

import { devicePorts } from '@/lib/adapters';
import type { Ports } from '@/lib/ports';
import { Root } from '@/Root';

import { DevFrame } from './DevFrame';

const ports: Ports = { ...devicePorts };

function SaywrenDev() {
  return <Root ports={ports} wrapper={DevFrame} />;
}

registerRootComponent(SaywrenDev);
