import { useMutation } from '@tanstack/react-query';
import { useRouter } from 'expo-router';
import { useEffect, useRef, useState } from 'react';

import { tidyText } from '@/domain/text';
import { isOutOfCredit } from '@/modules/tutor';
import type { Answer, LessonModule, LessonStep } from '@/schemas/lessons';
import { api, queryClient, trpc } from '@/state/server';

import {
  addToDraft,
  draftedAnswer,
  draftKeyOf,
  draftSpokenAnswer,
  dropJudgedAnswer,
} from './answerDraft';
import { cacheModule, placeIn } from './modules';

export interface Composing {
  status: 'composing';
  draftKey: string;
  error: unknown;
  send: (text: string) => void;
  sendSpoken: (words: string) => void;
  /** For spoken words that may be only a part of the answer. */
  keepSpoken: (words: string) => void;
}

type Answering =
  | Composing
  | { status: 'checking'; answer: Answer }
  | { status: 'reviewing'; tryAgain: () => void };

function useJudging(id: string) {
  return useMutation({
    mutationFn: (answer: Answer) => api.lessons.answer.mutate(answer),
    onSuccess: cacheModule,
    // The answer may have arrived after all, or another device may have moved on.
    onError: () => void queryClient.invalidateQueries(trpc.lessons.get.queryFilter({ id })),
  });
}

/** What the learner last got back at this step: nothing yet, feedback, the target, or both. */
function newsAt({ attempts, target }: LessonStep): string {
  return [attempts.at(-1)?.learnerLine.id, target].join('');
}

export function useAnswering(module: LessonModule, step: LessonStep): Answering {
  const router = useRouter();
  const judging = useJudging(module.id);
  const spokenWords = useRef('');
  const { id: judgedId, text: judgedText } = step.attempts.at(-1)?.learnerLine ?? {};

  const [dismissedNews, setDismissedNews] = useState(() => {
    const wasTryingAgain = !['', judgedText].includes(draftedAnswer(step.id));
    return wasTryingAgain ? newsAt(step) : '';
  });
  useEffect(() => dropJudgedAnswer(step.id, judgedText), [step.id, judgedId, judgedText]);

  function keepSpoken(words: string) {
    addToDraft(step.id, words);
    spokenWords.current = tidyText(words);
  }

  function sendSpoken(words: string) {
    draftSpokenAnswer(step.id, words, spokenWords.current);
    spokenWords.current = tidyText(words);
    send(words);
  }

  function send(text: string) {
    // The same until an answer is judged, so that a resend, even after a restart, is not paid twice.
    const clientId = `after:${judgedId ?? step.id}`;
    const inputMode = tidyText(text) === spokenWords.current ? 'spoken' : 'typed';
    const onError = (error: unknown) => isOutOfCredit(error) && router.push('/paywall');
    judging.mutate({ ...placeIn(module), clientId, text, inputMode }, { onError });
  }

  const news = newsAt(step);
  if (judging.isPending) return { status: 'checking', answer: judging.variables };
  if (news !== '' && news !== dismissedNews) {
    const tryAgain = () => {
      judging.reset();
      setDismissedNews(news);
    };
    return { status: 'reviewing', tryAgain };
  }
  const error = isOutOfCredit(judging.error) ? null : judging.error;
  return {
    status: 'composing',
    draftKey: draftKeyOf(step.id),
    error,
    send,
    sendSpoken,
    keepSpoken,
  };
}
