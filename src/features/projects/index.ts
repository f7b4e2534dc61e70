export { ProjectFormScreen } from './ProjectFormScreen';
export { ProjectMapScreen } from './ProjectMapScreen';
export { ProjectScreen } from './ProjectScreen';
export { ProjectsScreen } from './ProjectsScreen';
