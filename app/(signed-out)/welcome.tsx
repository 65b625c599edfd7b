export { WelcomeScreen as default } from '@/modules/accounts';
