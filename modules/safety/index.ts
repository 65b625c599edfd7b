export { BlockedPeopleScreen } from './ui/BlockedPeopleScreen';
export { PersonCard } from './ui/PersonCard';
export { PersonActionsSlot, PersonSheet } from './ui/PersonSheet';
export { RecentPeopleScreen } from './ui/RecentPeopleScreen';
export type { Subject } from './ui/subject';
