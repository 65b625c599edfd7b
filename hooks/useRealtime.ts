import { useEffect, useEffectEvent, useSyncExternalStore } from 'react';

import { usePorts } from '@/lib/ports';
import type { RealtimeStatus } from '@/lib/ports/realtime';
import type { EventOf, ServerEvent } from '@/schemas/socket';

export function useServerEvent<Type extends ServerEvent['type']>(
  type: Type,
  handler: (event: EventOf<ServerEvent, Type>) => unknown
): void {
  const { realtime } = usePorts();
  const handle = useEffectEvent(handler);
  useEffect(() => realtime.on(type, (event) => handle(event)), [realtime, type]);
}

export function useRealtimeStatus(): RealtimeStatus {
  const { realtime } = usePorts();
  return useSyncExternalStore(realtime.onStatus, realtime.status);
}
