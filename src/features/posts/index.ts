export { AuthorPostList } from './AuthorPostList';
export { postsFeature } from './feature';
export { FeedScreen } from './FeedScreen';
