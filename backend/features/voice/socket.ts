import type { Platform } from '@/backend/platform';
import type { Connection, SocketHandlers } from '@/backend/realtime';

import { attachDevice, type Device } from './calls/device';

export function voiceSocket(platform: Platform): SocketHandlers {
  const devices = new WeakMap<Connection, Device>();

  // Attached at its first voice event, since most sockets never send one.
  function onDevice<Event>(handle: (device: Device, event: Event) => Promise<void> | void) {
    return async (connection: Connection, event: Event) => {
      const device = devices.get(connection) ?? (await attachDevice(platform, connection));
      devices.set(connection, device);
      await handle(device, event);
    };
  }

  return {
    events: {
      'voice.start': onDevice((device, { sessionId }) => device.start(sessionId)),
      'voice.rejoin': onDevice((device, { sessionId }) => device.rejoin(sessionId)),
      'voice.pause': onDevice((device) => device.pause()),
      'voice.resume': onDevice((device) => device.advance('running')),
      'voice.wait': onDevice((device) => device.advance('waiting')),
      'voice.stop': onDevice((device) => device.hangUp()),
      'voice.draft': onDevice((device, words) => device.requireCall().draft(words)),
      'voice.turn': onDevice((device, turn) => device.requireCall().answer(turn, turn.clientId)),
      'voice.keep': onDevice((device, words) => device.keep(words)),
      'speech.say': onDevice((device, line) => device.say(line, line.clientId)),
      'speech.stop': onDevice((device) => device.hush()),
    },
    onHeartbeat: (connection) => devices.get(connection)?.advance(),
    onClose: (connection) => devices.get(connection)?.detach(),
  };
}
