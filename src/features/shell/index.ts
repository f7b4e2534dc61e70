export { AppShell } from './AppShell';
export { CrashScreen, NotFoundScreen } from './Trouble';
