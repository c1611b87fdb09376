import { create } from 'zustand';

import { postRoutes, type Post } from '@diwan/contract';

import { callApi, refetchQueries } from '../../api';
import { showErrorToast } from '../../components';
import { updateCachedPosts } from './postCache';

/** By post id: what the member sees after their last tap, while its request is under way. */
const usePendingLikes = create<Record<string, LikeState | undefined>>(() => ({}));

type LikeState = Pick<Post, 'isLiked' | 'likeCount'>;

export function useLikeState(post: Post): LikeState {
  return usePendingLikes(likes => likes[post.id]) ?? post;
}

/** One request runs at a time and sets a state, so the last of several rapid taps wins. */
export async function toggleLike(post: Post): Promise<void> {
  const params = { postId: post.id };
  const getPendingLike = (): LikeState | undefined => usePendingLikes.getState()[post.id];
  const isSending = getPendingLike() !== undefined;
  const { isLiked: wasLiked, likeCount } = getPendingLike() ?? post;
  usePendingLikes.setState({
    [post.id]: { isLiked: !wasLiked, likeCount: likeCount + (wasLiked ? -1 : 1) },
  });
  if (isSending) return;

  try {
    let isLiked = wasLiked;
    while (getPendingLike()?.isLiked === !isLiked) {
      isLiked = !isLiked;
      const counts = await callApi(isLiked ? postRoutes.like : postRoutes.unlike, { params });
      updateCachedPosts(({ id }) => id === post.id, { ...counts, isLiked });
    }
    void refetchQueries(postRoutes.listLikes, { params, query: {} });
  } catch (error) {
    showErrorToast(error);
  }
  usePendingLikes.setState({ [post.id]: undefined });
}
