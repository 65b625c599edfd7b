export { CommunityRulesScreen as default } from '@/modules/safety';
