import { spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';

// Debian installs it outside an ordinary user's PATH.
const PROGRAM = ['nats-server', '/usr/sbin/nats-server'].find(
  (program) => spawnSync(program, ['--version']).status === 0
);

/** Without `nats-server`, it prints what is left out for that reason. */
export function hasNatsFor(what: string): boolean {
  if (!PROGRAM) process.stderr.write(`Skipped, because nats-server is not installed: ${what}\n`);
  return PROGRAM !== undefined;
}

/** A NATS server of its own, on a free loopback port. */
export async function startNats(...options: string[]) {
  if (!PROGRAM) throw new Error('nats-server is not installed');
  const child = spawn(PROGRAM, ['--addr', '127.0.0.1', '--port', '-1', ...options]);
  const exited = once(child, 'exit');

  const address = await new Promise<string>((resolve, reject) => {
    child.on('exit', () => reject(new Error('nats-server stopped before it listened')));
    createInterface(child.stderr).on('line', (line) => {
      const [, listeningOn] = /client connections on (\S+)/.exec(line) ?? [];
      if (listeningOn) resolve(listeningOn);
    });
  });

  return {
    url: `nats://${address}`,
    async stop() {
      child.kill();
      await exited;
    },
  };
}
