import { AppError, type FeatureHost } from '../../server/src/core';
import { createSession } from '../../server/src/features/auth';
import { selectUserSummary } from '../../server/src/features/users';
import { testLoginRoutes } from '../app/testLoginRoutes';
import { deriveKeyPair } from './createMember';
import { TEST_LOGIN_HANDLES } from './seed/members';

/** One-tap sign-in as a seeded member. */
export function registerTestLogins({ context, http }: FeatureHost): void {
  const testUsers = context.db
    .selectFrom('users')
    .select(selectUserSummary().as('user'))
    .where('handle', 'in', TEST_LOGIN_HANDLES)
    .where('status', '<>', 'deleted');

  http.handle(testLoginRoutes.list, async () => {
    const rows = await testUsers.orderBy('createdAt').execute();
    return rows.map(row => row.user);
  });
  http.handle(testLoginRoutes.signIn, async ({ params }) => {
    const row = await testUsers.where('handle', '=', params.handle).executeTakeFirst();
    if (!row) throw new AppError('NOT_FOUND', `No test login has the handle ${params.handle}`);

    const { secretKey } = await deriveKeyPair(params.handle);
    return { ...(await createSession(context, row.user.id, 'Test login')), secretKey };
  });
}
