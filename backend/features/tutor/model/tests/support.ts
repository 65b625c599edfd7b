import { askForTurn } from '..';

export const learner = {
  lang: 'es',
  level: 'A2',
  interests: ['food'],
  knownLangs: ['en'],
  explainLang: 'en',
  inputMode: 'typed',
};

export const card = (original, corrected, category = 'grammar') => ({
  original,
  corrected,
  reason: 'A reason.',
  category,
});

/** A model that gives this output a UTF-16 unit at a time, or in the pieces given. */
export function modelThatSays(output, failure) {
  const requests = [];
  const text = typeof output === 'string' ? output : JSON.stringify(output);
  return {
    requests,
    async *stream(request) {
      requests.push(request);
      yield* Array.isArray(output) ? output : text.split('');
      if (failure) throw failure;
    },
  };
}

export async function runTurn(
  output,
  { text = 'Yo soy cansado', history = [], failure, ...about } = {}
) {
  const model = modelThatSays(output, failure);
  const deltas = [];
  const turn = await askForTurn(model, {
    learner: { ...learner, ...about },
    history,
    text,
    onDelta: (delta) => deltas.push(delta),
  });
  return { turn, deltas, request: model.requests[0] };
}

export const inputOf = (request) => JSON.parse(request.messages.at(-1).content);
