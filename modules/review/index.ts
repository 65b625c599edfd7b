import { lazy } from 'react';

export { MistakeSection } from './ui/figures/MistakeSection';
export { Correctable } from './ui/fixes/Correctable';
export { ReviewEntry } from './ui/ReviewEntry';
export { ReviewHost } from './ui/ReviewHost';
export { WrenCorrection } from './ui/WrenCorrection';

export const ReviewScreen = lazy(() => import('./ui/cards/ReviewScreen'));
