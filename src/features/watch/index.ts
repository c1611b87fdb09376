export { WatchLinkSheet } from './WatchLinkSheet';
export { WatchPlayer } from './WatchPlayer';
