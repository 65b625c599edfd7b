import { accountRouter, profileRouter } from '../features/accounts';
import { billingRouter } from '../features/billing';
import { dmRouter, friendsRouter, invitationsRouter } from '../features/friends';
import { historyRouter } from '../features/history';
import { homeRouter } from '../features/home';
import { lessonsRouter } from '../features/lessons';
import { matchingRouter } from '../features/matching';
import { progressRouter } from '../features/progress';
import { reviewRouter } from '../features/review';
import { roomsRouter } from '../features/rooms';
import { safetyRouter } from '../features/safety';
import { topicCardsRouter } from '../features/topicCards';
import { tutorRouter } from '../features/tutor';
import { voiceRouter } from '../features/voice';
import { router } from '.';

export const api = router({
  account: accountRouter,
  billing: billingRouter,
  dm: dmRouter,
  friends: friendsRouter,
  history: historyRouter,
  home: homeRouter,
  invitations: invitationsRouter,
  lessons: lessonsRouter,
  matching: matchingRouter,
  profile: profileRouter,
  progress: progressRouter,
  review: reviewRouter,
  rooms: roomsRouter,
  safety: safetyRouter,
  topicCards: topicCardsRouter,
  tutor: tutorRouter,
  voice: voiceRouter,
});

export type Api = typeof api;
