import * as z from 'zod';

import { ModelError } from '@/backend/ports/tutorModel';

import { askForJson } from '..';
import { modelThatSays } from './support';

const prompt = {
  task: 'words',
  instructions: 'List two or three words.',
  input: { about: 'food' },
  answerSchema: z.object({ words: z.array(z.string().trim().min(1)).min(2).max(3) }),
  maxTokens: 50,
};

test('gives the checked answer, out of whatever wraps it', async () => {
  const model = modelThatSays(
    '<think>{"words": []}</think>```json\n{"words": [" pan", "sal"]}\n```'
  );

  expect(await askForJson(model, prompt)).toEqual({ words: ['pan', 'sal'] });
});

test('sends types and required fields only, and keeps the limits for its own check', async () => {
  const model = modelThatSays({ words: ['pan'] });

  await expect(askForJson(model, prompt)).rejects.toEqual(new ModelError('unusable'));
  expect(model.requests[0].jsonSchema).toEqual({
    type: 'object',
    properties: { words: { type: 'array', items: { type: 'string' } } },
    required: ['words'],
    additionalProperties: false,
  });
});

test.each(['pan y sal', '{"words": ["pan", "sal"', '{"words": 2}'])(
  '%j is unusable',
  async (output) => {
    await expect(askForJson(modelThatSays(output), prompt)).rejects.toEqual(
      new ModelError('unusable')
    );
  }
);
