import AsyncStorage from '@react-native-async-storage/async-storage';
import * as z from 'zod';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

export const APPEARANCES = ['light', 'dark', 'system'] as const;

const storedSchema = z.object({ appearance: z.enum(APPEARANCES) });
type Stored = z.infer<typeof storedSchema>;

/** Belongs to the device, so it outlives a sign-out. */
export const useAppearance = create<Stored>()(
  persist((): Stored => ({ appearance: 'system' }), {
    name: 'appearance',
    storage: createJSONStorage(() => AsyncStorage),
    merge: (stored, current) => storedSchema.catch(current).parse(stored),
  })
);

export function setAppearance(appearance: Stored['appearance']): void {
  useAppearance.setState({ appearance });
}
