import type { Feature } from '../platform';
import { accountsFeature } from './accounts';

export const features: Feature[] = [accountsFeature];
