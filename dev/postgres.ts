import { existsSync } from 'node:fs';
import { userInfo } from 'node:os';

import { Client, DatabaseError, escapeIdentifier } from 'pg';

import { connectionProblem } from '@/backend/db/database';

const LINUX_SOCKET_FOLDER = '/var/run/postgresql';
const NO_SUCH_DATABASE = '3D000';

/** `DATABASE_URL`, or else a database on the local PostgreSQL, as the current user. */
export function devDatabaseUrl(): string {
  const given = process.env.DATABASE_URL?.trim();
  if (given) return given;

  const url = new URL('postgres://localhost/saywren_dev');
  url.username = userInfo().username;
  // Linux packages ask for a password over TCP, and for none over their socket.
  if (existsSync(`${LINUX_SOCKET_FOLDER}/.s.PGSQL.5432`)) {
    url.searchParams.set('host', LINUX_SOCKET_FOLDER);
  }
  return url.href;
}

/** The address of another database on the same server. */
export function siblingDatabase(databaseUrl: string, name: string): string {
  const url = new URL(databaseUrl);
  url.pathname = `/${name}`;
  return url.href;
}

function quotedName(databaseUrl: string): string {
  return escapeIdentifier(decodeURIComponent(new URL(databaseUrl).pathname.slice(1)));
}

async function runStatement(connectionString: string, statement: string): Promise<void> {
  const client = new Client({ connectionString, connectionTimeoutMillis: 10_000 });
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

export async function createDatabaseIfMissing(url: string): Promise<void> {
  try {
    await runStatement(url, 'select').catch((error: unknown) => {
      if (!(error instanceof DatabaseError && error.code === NO_SUCH_DATABASE)) throw error;
      return runStatement(siblingDatabase(url, 'postgres'), `create database ${quotedName(url)}`);
    });
  } catch (error) {
    throw new Error(
      `${connectionProblem(error)}. PostgreSQL must be running, and the role in DATABASE_URL ` +
        '(by default, your user name) must be able to create databases.'
    );
  }
}

export async function dropDatabase(url: string): Promise<void> {
  const statement = `drop database ${quotedName(url)} with (force)`;
  await runStatement(siblingDatabase(url, 'postgres'), statement);
}
