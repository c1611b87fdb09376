import { useEffect } from 'react';

import { subscribeToBlock } from '../people';
import { removeCachedMessages } from './messageQueries';

/** Drops a blocked member's lines from every regional room, open or cached. */
export function BlockListener(): null {
  useEffect(
    () => subscribeToBlock(userId => removeCachedMessages(({ author }) => author.id === userId)),
    [],
  );
  return null;
}
