export { ChecksNotice } from './ChecksNotice';
