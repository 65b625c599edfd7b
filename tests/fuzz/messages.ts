import fc from 'fast-check';

import { AUDIO_PAYLOAD_BYTES } from '@/schemas/audioFrame';
import { clientEventSchema, FrameChannel } from '@/schemas/socket';

export const AWKWARD_TEXTS = [
  '',
  ' ',
  '\0',
  'a\0b',
  '\ud83d',
  '\u202e',
  `'"\\%_`,
  '{{x}} $t(y)',
  '__proto__',
  '😀'.repeat(1000),
  'x'.repeat(1001),
];

const AWKWARD_NUMBERS = [0, -1, 0.5, 2 ** 31, -(2 ** 31), 2 ** 53, 1e308];

const junk = fc.oneof(
  fc.constantFrom(...AWKWARD_TEXTS, ...AWKWARD_NUMBERS, undefined),
  fc.jsonValue({ maxDepth: 2 }),
  fc.uuid()
);

const CANDIDATES = [
  ...['fr', 'es', 'A1', 'C2', 'voice', 'text', true, false, undefined],
  ...AWKWARD_TEXTS,
  ...AWKWARD_NUMBERS,
  ...AWKWARD_NUMBERS.map((afterSeq) => ({ afterSeq })),
];

const EVENT_SHAPES = clientEventSchema.options.map(({ shape: { type, ...fields } }) => ({
  type: type.value,
  fields: Object.entries(fields).map(([name, schema]) => ({
    name,
    accepted: CANDIDATES.filter((value) => schema.safeParse(value).success),
  })),
}));

/**
 * Every event that the socket knows. A field mostly takes a real id, or a value that its schema
 * accepts, so that most events get past the parser and meet real rooms, people and calls.
 */
export function socketEvents(idsByField) {
  function field({ name, accepted }) {
    const likely = idsByField[name] ?? accepted;
    if (likely.length === 0) return [name, junk];
    return [name, fc.oneof({ weight: 15, arbitrary: fc.constantFrom(...likely) }, junk)];
  }

  const events = EVENT_SHAPES.map(({ type, fields }) =>
    fc.record({ type: fc.constant(type), ...Object.fromEntries(fields.map(field)) })
  );
  return fc.oneof(...events).map((event) => JSON.stringify(event));
}

export const brokenEvents = fc.oneof(
  fc.string({ unit: 'binary' }),
  fc.json(),
  fc.record({ type: junk, clientId: junk }).map((event) => JSON.stringify(event)),
  fc.constant('['.repeat(10_000) + ']'.repeat(10_000))
);

const FRAME_BYTES = 4 + AUDIO_PAYLOAD_BYTES;

export const frames = fc
  .tuple(
    fc.oneof(fc.constantFrom(...Object.values(FrameChannel)), fc.nat(255)),
    fc.oneof(
      fc.uint8Array({ minLength: FRAME_BYTES, maxLength: FRAME_BYTES }),
      fc.uint8Array({ maxLength: 3 * FRAME_BYTES, size: 'max' })
    )
  )
  .map(([channel, rest]) => Uint8Array.of(channel, ...rest));
