export { TransectScreen } from './TransectScreen';
