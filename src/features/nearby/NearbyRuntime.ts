import { useEffect } from 'react';

import { nearbyRoutes } from '@diwan/contract';

import { updateCachedQueries } from '../../api';
import { removePageItems } from '../memberContent';
import { subscribeToBlock } from '../people';
import { abortLocationUploads } from './ownLocation';

function removeMember(userId: string): void {
  updateCachedQueries(nearbyRoutes.listMembers, list =>
    removePageItems(list, ({ user }) => user.id === userId),
  );
  updateCachedQueries(nearbyRoutes.listRegionMembers, list =>
    removePageItems(list, user => user.id === userId),
  );
}

export function NearbyRuntime(): null {
  useEffect(() => subscribeToBlock(removeMember), []);
  // A position that arrives after a sign-out must not be sent for the next account.
  useEffect(() => abortLocationUploads, []);
  return null;
}
