import { storedValue } from '@/state/accountStorage';
import { SEND_QUEUES } from '@/state/sendQueues';

import { createOutbox, queueSchema } from '../logic/outbox';

export const outbox = createOutbox(storedValue(SEND_QUEUES.messages, queueSchema, []));
