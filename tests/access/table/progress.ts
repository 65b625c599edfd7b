import { ALLOWED, mutation, query } from '../rows';

export const rows = [
  query('home.summary', { stranger: ALLOWED }),
  query('progress.summary', { stranger: ALLOWED }),
  query('progress.untilMidnight', { stranger: ALLOWED }),
  query('progress.newBadges', { stranger: ALLOWED }),
  mutation('progress.markCelebrated', {
    input: () => ({ code: 'first_session' }),
    stranger: ALLOWED,
  }),
];
