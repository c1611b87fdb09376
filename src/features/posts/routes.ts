export interface PostsRoutes {
  PostDetail: { postId: string };
}
