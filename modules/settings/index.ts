export { DeleteAccountScreen } from './ui/DeleteAccountScreen';
export { EditInterestsScreen, EditLanguagesScreen, EditProfileScreen } from './ui/editScreens';
export { SettingsScreen } from './ui/SettingsScreen';
