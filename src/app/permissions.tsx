export { PermissionsScreen as default } from '../features/location';
export { CrashScreen as ErrorBoundary } from '../features/shell';
