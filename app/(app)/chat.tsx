export { TutorChatScreen as default } from '@/modules/tutor';
