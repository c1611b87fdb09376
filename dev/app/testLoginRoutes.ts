import { z } from 'zod';

import { defineRoute, signInResultSchema, userSummarySchema } from '@diwan/contract';

export const testLoginRoutes = {
  list: defineRoute({
    method: 'GET',
    path: '/dev/logins',
    access: 'public',
    response: z.array(userSummarySchema),
  }),
  signIn: defineRoute({
    method: 'POST',
    path: '/dev/logins/:handle',
    access: 'public',
    params: z.object({ handle: z.string() }),
    /** `secretKey` is the seeded member's private key, so that seeded chats decrypt. */
    response: signInResultSchema.extend({ secretKey: z.string() }),
  }),
};
