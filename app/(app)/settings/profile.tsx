export { EditProfileScreen as default } from '@/modules/settings';
