export interface PostsRoutes {
  PostDetail: { postId: string };
  PostLikes: { postId: string };
  PostComposer: undefined;
}
