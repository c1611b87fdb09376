import { z } from 'zod';

import { defineRoute } from '../core';

export * from './errors';

export const pushRoutes = {
  registerToken: defineRoute({
    method: 'PUT',
    path: '/push/token',
    access: 'member',
    body: z.object({ token: z.string().min(1).max(4096) }),
  }),
};
