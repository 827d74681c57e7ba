// SCAFFOLD: the owner replaces this file.
export function ProfilesScreen(): null {
  return null;
}
export function ProfileEditorScreen(): null {
  return null;
}
export { UnreadableProfilesNotice } from './components/UnreadableProfilesNotice';
