import { blockMember, createFollowersOnlyMember, followMember } from '../../support/people';
import type { Fixture } from '../deletionSupport/fixture';

export default async function fillPeopleTables({ server, member }: Fixture) {
  await followMember(member, await createFollowersOnlyMember(server));
  await blockMember(member, await server.createMember());
  await blockMember(await server.createMember(), member);
}
