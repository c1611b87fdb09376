import type { Generated } from 'kysely';

export interface StoriesTables {
  stories: {
    id: string;
    authorId: string;
    mediaId: string | null;
    text: string | null;
    colorIndex: number | null;
    hidden: Generated<boolean>;
    createdAt: Date;
    expiresAt: Date;
  };
}
