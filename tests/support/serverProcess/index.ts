import { fork, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { cpSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { build } from 'esbuild';

import type { Environment } from '@/backend/platform/settings';

import type { Order, Usage } from './main';

const ROOT = path.join(__dirname, '../../..');

const SETTINGS = {
  HOST: '127.0.0.1',
  PORT: '0',
  PUBLIC_URL: 'http://localhost',
  SMTP_URL: 'smtp://localhost',
  MAIL_FROM: 'hello@saywren.test',
  TUTOR_MODEL: 'stand-in',
  REQUESTS_PER_IP_MINUTE: '1000000000',
};

interface ProcessOptions {
  environment: Environment & { DATABASE_URL: string; TUTOR_URL: string };
  /** Left out, the server runs on the system's clock. */
  clockStoppedAt?: Date;
  nodeOptions?: string[];
}

export type ServerProcess = Awaited<ReturnType<typeof startProcess>>;

export function nextMessage<Message>(child: ChildProcess): Promise<Message> {
  return new Promise((resolve, reject) => {
    const fail = () => reject(new Error('The process ended without an answer'));
    child.once('exit', fail).once('message', (message) => {
      child.off('exit', fail);
      resolve(message as Message);
    });
  });
}

async function startProcess(bundle: string, options: ProcessOptions) {
  const { environment, clockStoppedAt, nodeOptions = [] } = options;
  // None of the caller's own settings may get through, but it may reach PostgreSQL by PGPASSWORD.
  const postgres = Object.entries(process.env).filter(([name]) => /^(PG|HOME$|USER$)/.test(name));
  const env = { ...Object.fromEntries(postgres), ...SETTINGS, ...environment };
  const child = fork(bundle, clockStoppedAt ? [clockStoppedAt.toISOString()] : [], {
    env: { ...env, NODE_ENV: 'production', NODE_PATH: path.join(ROOT, 'node_modules') },
    execArgv: ['--expose-gc', ...nodeOptions],
    stdio: ['ignore', 'ignore', 'inherit', 'ipc'],
  });
  const exited = once(child, 'exit');
  const port = await nextMessage<number>(child);

  return {
    url: `http://127.0.0.1:${port}`,
    /** One at a time. */
    ask(order: Order = {}) {
      child.send(order);
      return nextMessage<Usage>(child);
    },
    /** Gives the exit code. */
    async stop(signal: NodeJS.Signals = 'SIGKILL') {
      child.kill(signal);
      await exited;
      return child.exitCode;
    },
  };
}

/** Bundles the server with its libraries, so that each process starts in a moment. */
export async function prepareServerProcesses() {
  const folder = mkdtempSync(path.join(tmpdir(), 'saywren-server-'));
  const outfile = path.join(folder, 'main.js');
  const started: ServerProcess[] = [];

  const entryPoints = [path.join(__dirname, 'main.ts')];
  await build({
    entryPoints,
    outfile,
    bundle: true,
    platform: 'node',
    external: ['sharp', '*.ttf'],
  });
  const migrations = path.join(ROOT, 'backend/db/migrations');
  cpSync(migrations, path.join(folder, 'migrations'), { recursive: true });

  return {
    async start(options: ProcessOptions) {
      const server = await startProcess(outfile, options);
      started.push(server);
      return server;
    },
    async stopAll() {
      await Promise.all(started.map((server) => server.stop()));
      rmSync(folder, { recursive: true });
    },
  };
}
