import type { Generated } from 'kysely';

export interface PostsTables {
  posts: {
    id: string;
    authorId: string;
    text: string;
    likeCount: Generated<number>;
    commentCount: Generated<number>;
    hidden: Generated<boolean>;
    createdAt: Date;
  };
  postPhotos: { postId: string; position: number; mediaId: string };
  likes: { id: string; postId: string; userId: string };
  comments: {
    id: string;
    postId: string;
    authorId: string;
    text: string;
    hidden: Generated<boolean>;
    createdAt: Date;
  };
}
