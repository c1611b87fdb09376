import { z } from 'zod';

import { roomCardSchema } from '../rooms';
import { regionSchema, userSummarySchema } from '../users';

export const followStatusSchema = z.enum(['none', 'requested', 'following']);

/** A member together with the viewer's relation to them. */
export const personSchema = userSummarySchema.extend({
  followStatus: followStatusSchema,
  isFollower: z.boolean(),
  /** True for a followers-only profile. */
  requiresApproval: z.boolean(),
});

export const profileDetailsSchema = z.object({
  region: regionSchema,
  postCount: z.int(),
  followerCount: z.int(),
  followingCount: z.int(),
  hostedRoom: roomCardSchema.nullable(),
});

export const profileSchema = personSchema.extend({
  /** Null when the profile is followers-only and the viewer is no follower. */
  details: profileDetailsSchema.nullable(),
});

export type FollowStatus = z.infer<typeof followStatusSchema>;
export type Person = z.infer<typeof personSchema>;
export type ProfileDetails = z.infer<typeof profileDetailsSchema>;
export type Profile = z.infer<typeof profileSchema>;
