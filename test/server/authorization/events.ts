import { eventRoutes } from '@diwan/contract';

import { BERLIN, buildNewEvent, createEvent } from '../../support/nearby';
import {
  ACTIVE_MEMBERS,
  ACTIVE_OWNER_WRITES,
  defineExpectation,
  MEMBERS,
  OWNER_WRITES,
  UNBLOCKED_ACTIVE_MEMBERS,
  UNBLOCKED_MEMBERS,
} from '../authorizationSupport/expectations';

const addressEvent = async ({ owner }) => ({ params: { eventId: (await createEvent(owner)).id } });

export default [
  defineExpectation(eventRoutes.search, MEMBERS, async ({ owner }) => {
    await createEvent(owner);
    return { query: { radiusKm: 10 }, body: { origin: BERLIN } };
  }),
  defineExpectation(eventRoutes.listGoing, MEMBERS),
  defineExpectation(eventRoutes.get, UNBLOCKED_MEMBERS, addressEvent),
  defineExpectation(eventRoutes.create, ACTIVE_MEMBERS, () => ({ body: buildNewEvent() })),
  defineExpectation(eventRoutes.update, ACTIVE_OWNER_WRITES, async fixture => ({
    ...(await addressEvent(fixture)),
    body: buildNewEvent(),
  })),
  defineExpectation(eventRoutes.cancel, OWNER_WRITES, addressEvent),
  defineExpectation(eventRoutes.join, UNBLOCKED_ACTIVE_MEMBERS, addressEvent),
  // A creator cancels the event instead.
  defineExpectation(eventRoutes.leave, { ...UNBLOCKED_MEMBERS, owner: 'FORBIDDEN' }, addressEvent),
  defineExpectation(eventRoutes.listAttendees, OWNER_WRITES, addressEvent),
];
