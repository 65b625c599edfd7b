import { parseArgs } from 'node:util';

import * as z from 'zod';

import { createOpenAiTutorModel } from '@/backend/adapters/openAiTutorModel';
import { systemClock } from '@/domain/clock';
import { SECOND_MS } from '@/domain/durations';

import { reportCorrections } from './corrections/report';
import { readSentences } from './corrections/sentences';
import { reportModules } from './modules/report';

const settingsSchema = z.object({
  TUTOR_URL: z.url('Set TUTOR_URL to an OpenAI-compatible address that ends in /v1'),
  TUTOR_MODEL: z.string('Set TUTOR_MODEL to the name of the model').min(1),
  TUTOR_API_KEY: z.string().optional(),
  files: z.array(z.string()),
  parallel: z.coerce.number().int().positive().default(1),
  'stall-seconds': z.coerce.number().positive().optional(),
  verbose: z.boolean().default(false),
});

function readSettings() {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      parallel: { type: 'string' },
      'stall-seconds': { type: 'string' },
      verbose: { type: 'boolean' },
    },
  });
  const settings = settingsSchema.safeParse({ ...process.env, ...values, files: positionals });
  if (!settings.success) throw new Error(z.prettifyError(settings.error));
  return settings.data;
}

async function main(): Promise<void> {
  const { files, parallel, verbose, 'stall-seconds': stallSeconds, ...env } = readSettings();
  const model = createOpenAiTutorModel({
    url: env.TUTOR_URL,
    model: env.TUTOR_MODEL,
    apiKey: env.TUTOR_API_KEY,
    clock: systemClock,
    stallMs: stallSeconds && stallSeconds * SECOND_MS,
  });
  const run = { model, parallel, verbose };

  console.log(`Model: ${env.TUTOR_MODEL}, ${parallel} at a time\n`);
  if (files.length > 0) {
    const sentences = await readSentences(files);
    console.log(`${await reportCorrections(run, sentences)}\n`);
  }
  console.log(await reportModules(run));
}

main().catch((error: unknown) => {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
});
