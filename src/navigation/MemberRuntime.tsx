import type { ReactElement } from 'react';

import { useLiveConnection } from '../api';
import { FEATURES } from '../features';

/** Everything that runs while a member is signed in, whichever screen is open. */
export function MemberRuntime({ userId }: { userId: string }): ReactElement {
  useLiveConnection(userId);
  return <>{FEATURES.map(({ Runtime }, index) => Runtime && <Runtime key={index} />)}</>;
}
