export { SettingsScreen as default } from '../features/settings';
export { CrashScreen as ErrorBoundary } from '../features/shell';
