import { APIConnectionError, APIError, RateLimitError, type OpenAI } from 'openai';

import { ModelError, type ModelRequest, type TutorModel } from '@/backend/ports/tutorModel';
import type { Clock } from '@/domain/clock';
import { SECOND_MS } from '@/domain/durations';

import { connectOpenAi, createStallTimer } from './openAiClient';

const DEFAULT_STALL_MS = 30 * SECOND_MS;

// Low, so that one sentence gets one verdict; above 0, where small models start to loop.
const TEMPERATURE = 0.2;

// The chunks that open and close a stream carry no token.
const FRAMING_CHUNKS = 2;

// A model server reads these as the end of one speaker's turn, wherever they stand.
const TEMPLATE_TOKEN =
  /<[|｜][^\s<>]{1,40}>|<[^\s<>]{1,40}[|｜]>|<<\/?SYS>>|<\/?(?:s|bos|eos|think|\w+_\w+)>|\[\/?(?:INST|[A-Z]+_[A-Z_]+)\]/g;
const LONE_SURROGATE = /\p{Cs}/gu;

interface OpenAiTutorModelOptions {
  /** The base address of an OpenAI-compatible server, ending in `/v1`. */
  url: string;
  model: string;
  apiKey?: string;
  clock: Clock;
  /** How long the server may stay silent, before its first token or between two. */
  stallMs?: number;
}

export function createOpenAiTutorModel(options: OpenAiTutorModelOptions): TutorModel {
  const { model, clock, stallMs = DEFAULT_STALL_MS } = options;
  const client = connectOpenAi(options);

  return {
    async *stream(request) {
      const stall = createStallTimer(clock, stallMs);
      const signal = AbortSignal.any(
        request.signal ? [stall.signal, request.signal] : [stall.signal]
      );
      try {
        const chunks = await client.chat.completions.create(toBody(model, request), { signal });
        for await (const text of readToFinish(chunks, request.maxTokens)) {
          stall.restart();
          if (text) yield text;
        }
      } catch (error) {
        if (signal.aborted) throw new ModelError(stall.signal.aborted ? 'stalled' : 'aborted');
        throw toModelError(error);
      } finally {
        stall.cancel();
      }
    },
  };
}

function toBody(model: string, request: ModelRequest): OpenAI.ChatCompletionCreateParamsStreaming {
  return {
    model,
    stream: true,
    temperature: TEMPERATURE,
    max_completion_tokens: request.maxTokens,
    messages: request.messages.map(({ role, content }) => ({
      role,
      content: content.replace(LONE_SURROGATE, '').replace(TEMPLATE_TOKEN, ' '),
    })),
    response_format: {
      type: 'json_schema',
      json_schema: { name: request.task, strict: true, schema: request.jsonSchema },
    },
  };
}

async function* readToFinish(chunks: AsyncIterable<OpenAI.ChatCompletionChunk>, maxTokens: number) {
  let finishReason: string | null = null;
  let chunkCount = 0;
  for await (const { choices } of chunks) {
    const [choice] = choices;
    if (!choice) continue;
    // Some servers know the limit only by its older name, `max_tokens`, which others refuse.
    chunkCount += 1;
    if (chunkCount > maxTokens + FRAMING_CHUNKS) throw new ModelError('outOfTokens');
    finishReason ??= choice.finish_reason;
    yield choice.delta?.content;
  }
  if (!finishReason) throw new ModelError('interrupted');
  if (finishReason === 'length') throw new ModelError('outOfTokens');
  if (finishReason === 'content_filter') throw new ModelError('refused');
}

function toModelError(error: unknown): ModelError {
  if (error instanceof ModelError) return error;
  if (error instanceof APIConnectionError) return new ModelError('unreachable');
  if (error instanceof RateLimitError) return new ModelError('busy', error.status);
  if (error instanceof APIError && typeof error.status === 'number') {
    return new ModelError('refused', error.status);
  }
  return new ModelError('interrupted');
}
