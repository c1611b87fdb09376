import { postRoutes, type Page, type Post, type PostComment } from '@diwan/contract';

import { refetchQueries, updateCachedQueries } from '../../api';
import { removePageItems, updatePageItems } from '../memberContent';

function updatePostLists(update: (page: Page<Post>) => Page<Post>): void {
  updateCachedQueries(postRoutes.listFeed, update);
  updateCachedQueries(postRoutes.listByAuthor, update);
}

/** A refetch may already have listed `item`. */
function prependItem<Item extends { id: string }>(page: Page<Item>, item: Item): Page<Item> {
  return page.items.some(({ id }) => id === item.id)
    ? page
    : { ...page, items: [item, ...page.items] };
}

export function addCachedPost(post: Post): void {
  const prependPost = (page: Page<Post>): Page<Post> => prependItem(page, post);
  updateCachedQueries(postRoutes.listFeed, prependPost);
  updateCachedQueries(postRoutes.listByAuthor, prependPost, {
    params: { userId: post.author.id },
    query: {},
  });
}

export function updateCachedPosts(isMatch: (post: Post) => boolean, changes: Partial<Post>): void {
  const applyChanges = (post: Post): Post => ({ ...post, ...changes });
  updatePostLists(page => updatePageItems(page, isMatch, applyChanges));
  updateCachedQueries(postRoutes.get, post => (isMatch(post) ? applyChanges(post) : post));
}

export function removeCachedPost(postId: string): void {
  const params = { postId };
  updatePostLists(page => removePageItems(page, post => post.id === postId));
  updateCachedQueries(postRoutes.get, () => undefined, { params });
  updateCachedQueries(postRoutes.listComments, () => undefined, { params, query: {} });
  updateCachedQueries(postRoutes.listLikes, () => undefined, { params, query: {} });
  // The refusal puts an open screen into its "Not available" state.
  void refetchQueries(postRoutes.get, { params });
  void refetchQueries(postRoutes.listLikes, { params, query: {} });
}

export function addCachedComment(comment: PostComment): void {
  updateCachedQueries(postRoutes.listComments, page => prependItem(page, comment), {
    params: { postId: comment.postId },
    query: {},
  });
}

export function removeCachedComments(isMatch: (comment: PostComment) => boolean): void {
  updateCachedQueries(postRoutes.listComments, page => removePageItems(page, isMatch));
}

export function removeCachedAuthor(authorId: string): void {
  const isByAuthor = ({ author }: Post | PostComment): boolean => author.id === authorId;
  updatePostLists(page => removePageItems(page, isByAuthor));
  updateCachedQueries(postRoutes.get, post => (isByAuthor(post) ? undefined : post));
  removeCachedComments(isByAuthor);
  updateCachedQueries(postRoutes.listLikes, page =>
    removePageItems(page, like => like.user.id === authorId),
  );
  void refetchQueries(postRoutes.get);
}
