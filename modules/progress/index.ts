export { useProgressSync } from './data/useProgressSync';
export { BadgeCelebration } from './ui/BadgeCelebration';
export { ProgressScreen } from './ui/ProgressScreen';
