import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

import { startStandInTutor } from '@/dev/stand-ins/tutor';

const steps = [1, 2, 3, 4].map((n) => ({ prompt: `Order ${n}.`, target: `Quiero ${n}.` }));

test('with no file, the command reports how many situations give a valid module', async () => {
  const tutor = await startStandInTutor();
  const declined = Array(18).fill({ output: { steps: [], problem: 'No.' } });
  tutor.script({ output: { steps } }, { output: 'Prose.' }, { output: { steps } }, ...declined);

  const env = { ...process.env, TUTOR_URL: tutor.url, TUTOR_MODEL: 'stand-in' };
  const running = promisify(execFile)(process.execPath, ['--import', 'tsx', 'eval/main.ts'], {
    env,
  });
  const { stdout } = await running.finally(() => tutor.close());

  expect(stdout).toMatch(/all +\| 2\/20 \(10%\) +\| 1\/20 \(5%\)/);
});
