import type { TutorModel } from '@/backend/ports/tutorModel';
import { SECOND_MS } from '@/domain/durations';

import { countAsFailure, tryEach, type EvalRun } from '../run';
import { toShare, toTable } from '../table';
import { catchesMistake, makesSameFix } from './edits';
import { isGood, type Sentence } from './sentences';
import { TUTORS, type Answer, type Tutor } from './tutors';

interface Outcome extends Answer {
  sentence: Sentence;
  firstWordMs: number | undefined;
  wholeMs: number;
}

const NO_ANSWER: Answer = { reply: '', corrections: [] };

export async function reportCorrections(run: EvalRun, sentences: Sentence[]): Promise<string> {
  const batches: { lang: string; prompt: string; outcomes: Outcome[] }[] = [];
  for (const lang of new Set(sentences.map((sentence) => sentence.lang))) {
    const inLang = sentences.filter((sentence) => sentence.lang === lang);
    for (const [prompt, tutor] of Object.entries(TUTORS)) {
      const attempt = (sentence: Sentence) => timeAnswer(run.model, tutor, sentence);
      const outcomes = await tryEach(run, `${lang} ${prompt}`, inLang, attempt);
      batches.push({ lang, prompt, outcomes });
    }
  }
  const totals = Object.keys(TUTORS).map((prompt) => {
    const own = batches.filter((batch) => batch.prompt === prompt);
    return { lang: 'all', prompt, outcomes: own.flatMap((batch) => batch.outcomes) };
  });
  return toTable(
    [...batches, ...totals].map(({ lang, prompt, outcomes }) => ({
      Language: lang,
      Prompt: prompt,
      ...score(outcomes),
    }))
  );
}

async function timeAnswer(model: TutorModel, tutor: Tutor, sentence: Sentence): Promise<Outcome> {
  const startMs = performance.now();
  const elapsedMs = () => Math.round(performance.now() - startMs);
  let firstWordMs: number | undefined;
  const onWords = () => {
    firstWordMs ??= elapsedMs();
  };
  const answer = await tutor(model, sentence, onWords).catch(countAsFailure);
  return { sentence, ...(answer ?? NO_ANSWER), firstWordMs, wholeMs: elapsedMs() };
}

function score(outcomes: Outcome[]): Record<string, string> {
  const usable = outcomes.filter(isUsable);
  const good = outcomes.filter(({ sentence }) => isGood(sentence));
  const faulty = outcomes.filter(({ sentence }) => !isGood(sentence));
  return {
    'Usable replies': toShare(outcomes, isUsable),
    'Mistakes caught': toShare(faulty, (each) => catchesMistake(each.sentence, each.corrections)),
    'Same fix': toShare(faulty, (each) => makesSameFix(each.sentence, each.corrections)),
    'False cards': toShare(good, ({ corrections }) => corrections.length > 0),
    'First word': toMedianTime(usable.flatMap(({ firstWordMs }) => firstWordMs ?? [])),
    'Whole answer': toMedianTime(usable.map(({ wholeMs }) => wholeMs)),
  };
}

function isUsable({ reply }: Outcome): boolean {
  return reply.trim() !== '';
}

function toMedianTime(timesMs: number[]): string {
  const medianMs = timesMs.toSorted((a, b) => a - b)[Math.floor(timesMs.length / 2)];
  return medianMs === undefined ? '-' : `${(medianMs / SECOND_MS).toFixed(2)} s`;
}
