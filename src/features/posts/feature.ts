import type { AppFeature } from '../../navigation/AppFeature';
import { PostComposerScreen } from './PostComposerScreen';
import { PostDetailScreen } from './PostDetailScreen';
import { PostLikesScreen } from './PostLikesScreen';
import { PostsRuntime } from './PostsRuntime';

export const postsFeature: AppFeature = {
  Runtime: PostsRuntime,
  screens: {
    PostDetail: { component: PostDetailScreen, path: 'post/:postId' },
    PostLikes: { component: PostLikesScreen },
    PostComposer: { component: PostComposerScreen, options: { animation: 'slide_from_bottom' } },
  },
};
