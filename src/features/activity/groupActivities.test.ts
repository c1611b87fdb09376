import { randomUUID } from 'node:crypto';

import { buildUser } from '../../../test/app/builders';
import { groupActivities } from './groupActivities';

function buildActivity(fields = {}) {
  return {
    id: randomUUID(),
    type: 'like',
    actor: buildUser(),
    resourceId: 'post',
    isRead: false,
    ...fields,
  };
}

test("a post's likes merge into the row of the newest", () => {
  const [newest, comment, oldest] = [{}, { type: 'comment' }, {}].map(buildActivity);

  expect(groupActivities([newest, comment, oldest])).toMatchObject([
    { id: newest.id, actors: [newest.actor, oldest.actor] },
    { id: comment.id },
  ]);
});

test.each([
  ['likes of different posts', {}, { resourceId: 'otherPost' }],
  ['a read and an unread like', {}, { isRead: true }],
  ['two follows', { type: 'follow' }, { type: 'follow' }],
])('%s keep their own rows', (_name, first, second) => {
  expect(groupActivities([buildActivity(first), buildActivity(second)])).toHaveLength(2);
});
