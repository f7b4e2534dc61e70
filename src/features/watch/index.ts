export { StartWatchSheet } from './StartWatchSheet';
export { WatchScreen } from './WatchScreen';
