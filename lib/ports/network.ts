import type { Cancel } from '@/domain/clock';

/** What the device knows of its own network, which says nothing yet of our server. */
export interface Network {
  onChange(listener: (isConnected: boolean) => void): Cancel;
}
