export { useReviewNotice } from './data/useReviewNotice';
export { afterCommunityRules, RulesAgreement, useHasAgreedToRules } from './ui/afterCommunityRules';
export { BlockedPeopleScreen } from './ui/BlockedPeopleScreen';
export { CommunityRulesScreen } from './ui/CommunityRulesScreen';
export { PersonCard } from './ui/PersonCard';
export { PersonActionsSlot, PersonSheet } from './ui/PersonSheet';
export { RecentPeopleScreen } from './ui/RecentPeopleScreen';
export type { Subject } from './ui/subject';
