export { AuthorSheet } from './AuthorSheet';
export { SettingsScreen } from './SettingsScreen';
