import { addEventListener, configure } from '@react-native-community/netinfo';

import type { Network } from '@/lib/ports/network';

// Left on, the library would poll a host of Google's. Our own heartbeat does that job.
configure({ reachabilityShouldRun: () => false });

export const network: Network = {
  onChange: (listener) => addEventListener(({ isConnected }) => listener(isConnected !== false)),
};
