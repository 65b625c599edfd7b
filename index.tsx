import '@/config/zod';

import { registerRootComponent } from 'expo';

import { devicePorts } from '@/lib/adapters';

import { Root } from './Root';

function Saywren() {
  return <Root ports={devicePorts} />;
}

registerRootComponent(Saywren);
