import { nearbyRoutes, snapToCell, type OwnLocation } from '@diwan/contract';

import { callApi, hasErrorCode, refetchQueries, updateCachedQueries } from '../../api';
import { getPlatform } from '../../platform';
import { readPosition } from './usePositionRequest';

let uploadController = new AbortController();

export function abortLocationUploads(): void {
  uploadController.abort();
  uploadController = new AbortController();
}

function cacheLocation(location: OwnLocation): void {
  updateCachedQueries(nearbyRoutes.getLocation, () => location);
}

/** `version` is from before the position is read, so the server refuses it after a later hiding. */
async function uploadLocation(version: number): Promise<void> {
  const { signal } = uploadController;
  const cell = snapToCell(await readPosition());
  if (signal.aborted) return;
  cacheLocation(await callApi(nearbyRoutes.setLocation, { body: { cell, version } }, { signal }));
}

export async function showLocation(): Promise<void> {
  await uploadLocation((await callApi(nearbyRoutes.getLocation)).version);
}

/** Renews a visible member's location without a prompt. */
export async function refreshLocation({ cell, version }: OwnLocation): Promise<void> {
  if (!cell || !(await getPlatform().location.isPermitted())) return;
  try {
    await uploadLocation(version);
  } catch (error) {
    if (!hasErrorCode(error, 'LOCATION_OUTDATED')) throw error;
    await refetchQueries(nearbyRoutes.getLocation);
  }
}

export async function hideLocation(): Promise<void> {
  abortLocationUploads();
  cacheLocation(await callApi(nearbyRoutes.hideLocation));
  updateCachedQueries(nearbyRoutes.listMembers, () => undefined);
}
