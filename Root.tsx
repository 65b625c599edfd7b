import { ExpoRoot } from 'expo-router';
import type { ComponentType, PropsWithChildren } from 'react';

import type { Ports } from '@/lib/ports';
import { Providers } from '@/modules/shell';

const routes = require.context('./app');

interface RootProps {
  ports: Ports;
  /** Drawn around every screen. */
  wrapper?: ComponentType<PropsWithChildren>;
}

/** The whole app, on whichever ports its entry point hands it. */
export function Root({ ports, wrapper }: RootProps) {
  return (
    <Providers ports={ports}>
      <ExpoRoot context={routes} wrapper={wrapper} />
    </Providers>
  );
}
