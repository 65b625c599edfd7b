interface Stoppable {
  stop(): Promise<void>;
}

function exitWith(problem: string, error: unknown): never {
  const cause = error instanceof Error ? error.message : String(error);
  process.stderr.write(`${problem}: ${cause}\n`);
  process.exit(1);
}

/** Runs a server as the whole process: one line if it cannot start, a clean stop on a signal. */
export function runUntilSignalled(start: () => Promise<Stoppable>): void {
  const started = start().catch((error: unknown) => exitWith('Saywren cannot start', error));
  const signalled = new Promise((resolve) => process.on('SIGINT', resolve).on('SIGTERM', resolve));

  Promise.all([started, signalled])
    .then(([running]) => running.stop())
    .then(() => process.exit(0))
    .catch((error: unknown) => exitWith('Saywren did not stop cleanly', error));
}
