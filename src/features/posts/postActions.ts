import { Share } from 'react-native';

import { postRoutes, type PostComment } from '@diwan/contract';

import { callApi } from '../../api';
import { showErrorToast } from '../../components';
import { defineOutboxKind } from '../outbox';
import { removeCachedComments, removeCachedPost } from './postCache';

export interface PhotoSize {
  width: number;
  height: number;
}

export interface QueuedPost {
  text: string;
  /** One for each of the item's files. */
  photoSizes: PhotoSize[];
}

export const POST_LANE = 'feed';
export const postOutbox = defineOutboxKind<QueuedPost>('post');
/** The lane is the id of the post. */
export const commentOutbox = defineOutboxKind<{ text: string }>('comment');

export async function deletePost(postId: string): Promise<void> {
  await callApi(postRoutes.delete, { params: { postId } });
  removeCachedPost(postId);
}

export async function deleteComment({ id: commentId }: PostComment): Promise<void> {
  await callApi(postRoutes.deleteComment, { params: { commentId } });
  removeCachedComments(comment => comment.id === commentId);
}

export function sharePost(postId: string): void {
  Share.share({ message: `diwan://post/${postId}` }).catch(showErrorToast);
}
