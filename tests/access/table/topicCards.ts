import { gather } from '@/tests/support/rooms';

import { mutation, NOT_FOUND, query } from '../rows';

const membersOnly = {
  needsSockets: true,
  input: async ({ owner }) => ({ roomId: await gather(owner), number: 0 }),
  stranger: NOT_FOUND,
};

export const rows = [
  query('topicCards.current', membersOnly),
  mutation('topicCards.turn', membersOnly),
];
