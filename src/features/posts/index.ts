export { postsFeature } from './feature';
export { FeedScreen } from './FeedScreen';
