import { consoleFeature } from '../console';
import type { Feature } from '../platform';
import { accountsFeature } from './accounts';
import { billingFeature } from './billing';
import { friendsFeature } from './friends';
import { lessonsFeature } from './lessons';
import { matchingFeature } from './matching';
import { progressFeature } from './progress';
import { reviewFeature } from './review';
import { roomsFeature } from './rooms';
import { safetyFeature } from './safety';
import { tutorFeature } from './tutor';
import { voiceFeature } from './voice';

export const features: Feature[] = [
  accountsFeature,
  billingFeature,
  progressFeature,
  tutorFeature,
  voiceFeature,
  safetyFeature,
  roomsFeature,
  matchingFeature,
  friendsFeature,
  lessonsFeature,
  consoleFeature,
  reviewFeature,
];
