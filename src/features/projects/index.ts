export { ProjectFormScreen } from './ProjectFormScreen';
export { ProjectScreen } from './ProjectScreen';
export { ProjectsScreen } from './ProjectsScreen';
