import { randomUUID } from 'node:crypto';

import type { ApiInputs } from '@/lib/api';

import { buy } from './credits';
import type { TestLearner, TestServer } from './server';

type ChatOptions = Partial<ApiInputs['tutor']['start']>;

export async function openChat(learner: TestLearner, options: ChatOptions = {}) {
  const { api } = learner;
  const session = await api.tutor.start.mutate({ kind: 'chat', lang: 'es', ...options });
  const sessionId = session.id;

  return {
    learner,
    session,
    sessionId,
    send: (text = 'Yo soy cansado', clientId: string = randomUUID()) =>
      api.tutor.send.mutate({ sessionId, clientId, text }),
    read: () => api.history.get.query({ id: sessionId }),
    end: () => api.tutor.end.mutate({ sessionId }),
    messagesLeft: async () => (await api.billing.summary.query()).messages,
  };
}

/** A chat of a new learner who has 60 messages. */
export async function openPaidChat(server: TestServer, options: ChatOptions = {}) {
  const learner = await server.addLearner();
  await buy(learner);
  return openChat(learner, options);
}
