export { EditLanguagesScreen as default } from '@/modules/settings';
