export { ChecksNotice } from './ChecksNotice';
export { ChecksScreen } from './ChecksScreen';
