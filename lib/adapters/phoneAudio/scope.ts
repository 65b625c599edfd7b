/** Notes how to undo something that has just been started. */
export type Defer = (undo: () => unknown) => void;

interface Scope {
  defer: Defer;
  /** Undoes everything, the latest first. */
  end(): Promise<void>;
}

export function createScope(): Scope {
  const undos: (() => unknown)[] = [];

  return {
    defer: (undo) => undos.push(async () => undo()),
    async end() {
      // A step that fails must not leave the microphone on.
      for (const undo of undos.splice(0).reverse()) await Promise.allSettled([undo()]);
    },
  };
}
