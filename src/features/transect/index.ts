export { TransectScreen } from './TransectScreen';
export { useStartTransect } from './useLifecycle';
