export { ProjectsScreen as default } from '../features/projects';
export { CrashScreen as ErrorBoundary } from '../features/shell';
