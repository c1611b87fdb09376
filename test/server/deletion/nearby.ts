import { eventRoutes, nearbyRoutes } from '@diwan/contract';

import { BERLIN, createEvent, shareLocation } from '../../support/nearby';
import type { Fixture } from '../deletionSupport/fixture';

export default async function fillNearbyTables({ member, friend }: Fixture) {
  await shareLocation(member, BERLIN);
  await member.call(nearbyRoutes.hideLocation);
  await shareLocation(member, BERLIN);
  for (const [creator, guest] of [
    [member, friend],
    [friend, member],
  ])
    await guest.call(eventRoutes.join, { params: { eventId: (await createEvent(creator)).id } });
}
