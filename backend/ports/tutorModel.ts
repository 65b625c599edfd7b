export interface ModelMessage {
  role: 'system' | 'user' | 'assistant';
  content: string;
}

export interface ModelRequest {
  /** Names the kind of answer, such as `turn` or `hints`. */
  task: string;
  /** Ends with a user message: llama.cpp takes any other last message as text to continue. */
  messages: [...ModelMessage[], ModelMessage & { role: 'user' }];
  jsonSchema: Record<string, unknown>;
  maxTokens: number;
  signal?: AbortSignal;
}

export interface TutorModel {
  /** Gives the output piece by piece. Throws a `ModelError` unless the model finished it. */
  stream(request: ModelRequest): AsyncIterable<string>;
}

export type ModelFailure =
  | 'unreachable'
  | 'busy'
  | 'refused'
  | 'stalled'
  | 'interrupted'
  | 'outOfTokens'
  | 'unusable'
  | 'aborted';

/** Safe to log: it leaves out the model server's own message, which may quote the learner. */
export class ModelError extends Error {
  override readonly name = 'ModelError';

  constructor(
    readonly failure: ModelFailure,
    readonly httpStatus?: number
  ) {
    super(`The tutor model failed: ${failure}${httpStatus ? ` (HTTP ${httpStatus})` : ''}`);
  }
}
