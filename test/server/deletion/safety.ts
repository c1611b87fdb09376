import { applyMemberAction, createStaff, reportItem } from '../../support/safety';
import type { Fixture } from '../deletionSupport/fixture';

export default async function fillSafetyTables({ server, member, friend }: Fixture) {
  const attachments = [{ text: 'Silav', sentAt: new Date().toISOString() }];
  await reportItem(member, 'user', friend.id, { attachments });
  await reportItem(friend, 'user', member.id, { attachments });
  await applyMemberAction(await createStaff(server), member, 'verify');
}
