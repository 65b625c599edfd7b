import type { Feature } from '../platform';
import { accountsFeature } from './accounts';
import { billingFeature } from './billing';
import { progressFeature } from './progress';
import { tutorFeature } from './tutor';
import { voiceFeature } from './voice';

export const features: Feature[] = [
  accountsFeature,
  billingFeature,
  progressFeature,
  tutorFeature,
  voiceFeature,
];
