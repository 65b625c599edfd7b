import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { createOpenAiTutorModel } from '@/backend/adapters/openAiTutorModel';
import { createStoppedClock } from '@/dev/stand-ins/clock';
import { startStandInTutor } from '@/dev/stand-ins/tutor';

import { catchesMistake, makesSameFix } from '../corrections/edits';
import { reportCorrections } from '../corrections/report';
import { readSentences } from '../corrections/sentences';

const FAULTY = { lang: 'es', text: 'Hoy soy cansado.', corrected: ['Hoy estoy cansado.'] };
const GOOD = { lang: 'es', text: 'Tengo un gato.', corrected: ['Tengo un gato.'] };

let tutor, run, folder;

beforeAll(async () => {
  tutor = await startStandInTutor();
  const model = createOpenAiTutorModel({
    url: tutor.url,
    model: 'any',
    clock: createStoppedClock(),
  });
  run = { model, parallel: 1, verbose: false };
  folder = await mkdtemp(join(tmpdir(), 'saywren-eval-'));
  jest.spyOn(console, 'error').mockImplementation(() => {});
});
afterAll(() => Promise.all([tutor.close(), rm(folder, { recursive: true })]));

test.each([
  ['soy', 'estoy', true, true],
  ['Hoy soy cansado.', 'Hoy estoy cansado.', true, true],
  ['soy cansado', 'me siento cansado', true, false],
  ['Hoy soy', 'Ahora soy', false, false],
])('the card %s → %s: caught %s, same fix %s', (original, corrected, isCaught, isSame) => {
  expect(catchesMistake(FAULTY, [{ original, corrected }])).toBe(isCaught);
  expect(makesSameFix(FAULTY, [{ original, corrected }])).toBe(isSame);
});

test('scores both prompts, and counts an unchecked or failed answer as unusable', async () => {
  const answer = (original, corrected) => ({
    output: { reply: 'Vale.', corrections: [{ original, corrected, reason: 'Why.' }] },
  });
  tutor.script(answer('soy', 'estoy'), { output: 'Prose.' }, { status: 429 }, answer('un', 'el'));

  const report = (await reportCorrections(run, [FAULTY, GOOD])).replace(/ +/g, ' ');

  expect(report).toContain('| es | Saywren | 1/2 (50%) | 1/1 (100%) | 1/1 (100%) | 0/1 (0%) |');
  expect(report).toContain('| all | Plain | 1/2 (50%) | 0/1 (0%) | 0/1 (0%) | 1/1 (100%) |');
});

test('a wrong key ends the run instead of scoring zero', async () => {
  tutor.script({ status: 401 });

  await expect(reportCorrections(run, [GOOD])).rejects.toThrow('HTTP 401');
});

test('reads a file saved on Windows, and names a line that it cannot read', async () => {
  const file = join(folder, 'es.jsonl');
  await writeFile(file, `\ufeff${JSON.stringify(GOOD)}\r\n\r\n`);
  expect(await readSentences([file])).toEqual([GOOD]);

  await writeFile(file, `${JSON.stringify(GOOD)}\n{"lang": "it"}`);
  await expect(readSentences([file])).rejects.toThrow('es.jsonl:2');
});
