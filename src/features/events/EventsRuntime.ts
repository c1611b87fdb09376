import { useEffect } from 'react';

import { subscribeToBlock } from '../people';
import { removeCachedEventsBy } from './eventCache';
import { clearOrigin } from './originStore';

export function EventsRuntime(): null {
  useEffect(() => subscribeToBlock(removeCachedEventsBy), []);
  useEffect(() => clearOrigin, []);
  return null;
}
