export { setApprovedVideo } from './approvedVideo';
export { WatchLinkSheet } from './WatchLinkSheet';
export { WatchPlayer } from './WatchPlayer';
