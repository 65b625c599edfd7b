export { MatchScreen as default } from '@/modules/matching';
