import { useEffect, useState } from 'react';

import { peopleEvents, postEvents, postRoutes, type Post } from '@diwan/contract';

import { callApi, refetchQueries, useSocketEvent } from '../../api';
import { useAccount } from '../../store';
import { subscribeToBlock } from '../people';
import { postOutbox } from './postActions';

interface NewPost {
  postId: string;
  authorId: string;
}

/** Whether the server has posts above `feedPosts`. They load on request, so the list never moves by itself. */
export function useHasNewPosts(feedPosts: Post[] | undefined): boolean {
  const { id: userId } = useAccount();
  const [newestByAuthor, setNewestByAuthor] = useState<NewPost[]>([]);
  const removeAuthor = (authorId: string): void =>
    setNewestByAuthor(posts => posts.filter(post => post.authorId !== authorId));

  function addPost(newPost: NewPost): void {
    removeAuthor(newPost.authorId);
    setNewestByAuthor(posts => [...posts, newPost]);
  }

  async function announceNewestPost(): Promise<void> {
    const [post] = (await callApi(postRoutes.listFeed, { query: {} })).items;
    if (post) addPost({ postId: post.id, authorId: post.author.id });
  }

  useSocketEvent(postEvents.created, post => {
    // This device lists its own post as soon as the response arrives.
    const isSentHere = post.authorId === userId && postOutbox.getItems().length > 0;
    if (!isSentHere) addPost(post);
  });
  useSocketEvent(postEvents.removed, ({ postId }) =>
    setNewestByAuthor(posts => posts.filter(post => post.postId !== postId)),
  );
  useSocketEvent(postEvents.authorRemoved, ({ authorId }) => removeAuthor(authorId));
  useEffect(() => subscribeToBlock(removeAuthor), []);
  useSocketEvent(peopleEvents.followChanged, ({ followerId, followeeId, followStatus }) => {
    if (followerId !== userId || followStatus === 'requested') return;
    removeAuthor(followeeId);
    // An empty feed keeps its suggestions in place, so that the member can follow several people.
    if (feedPosts?.length === 0) announceNewestPost().catch(() => undefined);
    else void refetchQueries(postRoutes.listFeed);
  });

  // Ids sort by creation time. The member's own post is listed without a refetch, so it proves nothing.
  const newestLoadedId = feedPosts?.find(post => post.author.id !== userId)?.id ?? '';
  return newestByAuthor.some(
    ({ postId }) => postId > newestLoadedId && !feedPosts?.some(post => post.id === postId),
  );
}
