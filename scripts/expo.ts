import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

/** Runs the Expo CLI with no network, and returns what it printed. */
export async function runExpo(
  args: string[],
  environment: Record<string, string> = {}
): Promise<string> {
  const env = {
    ...process.env,
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
    ...environment,
  };
  const { stdout } = await promisify(execFile)('npx', ['expo', ...args], { env });
  return stdout;
}
