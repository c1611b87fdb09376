import { nearbyRoutes } from '@diwan/contract';

import { BERLIN, shareLocation } from '../../support/nearby';
import {
  ACTIVE_MEMBERS,
  answerMembers,
  defineExpectation,
  MEMBERS,
} from '../authorizationSupport/expectations';

async function shareOwnerLocation({ owner }) {
  await shareLocation(owner, BERLIN);
  return { params: { region: 'bakur' }, query: { radiusKm: 5 } };
}

export default [
  defineExpectation(nearbyRoutes.getLocation, MEMBERS),
  defineExpectation(nearbyRoutes.setLocation, ACTIVE_MEMBERS, () => ({
    body: { cell: BERLIN, version: 0 },
  })),
  defineExpectation(nearbyRoutes.hideLocation, MEMBERS),
  defineExpectation(
    nearbyRoutes.listMembers,
    answerMembers('LOCATION_REQUIRED', { owner: 'ok' }),
    shareOwnerLocation,
  ),
  defineExpectation(nearbyRoutes.listRegionMembers, MEMBERS, shareOwnerLocation),
];
