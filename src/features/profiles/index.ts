export { AllergenPicker } from './components/AllergenPicker';
export { NameAndWeightFields } from './components/NameAndWeightFields';
export { SaveFailedNotice } from './components/SaveFailedNotice';
export { UnreadableProfilesNotice } from './components/UnreadableProfilesNotice';
export { type ProfileForm, useProfileForm } from './hooks/useProfileForm';
export { ProfileEditorScreen } from './screens/ProfileEditorScreen';
export { ProfilesScreen } from './screens/ProfilesScreen';
