import type { ReactElement } from 'react';

import { useLiveConnection } from '../api';
import { FEATURES } from '../features';

function LiveConnection({ userId }: { userId: string }): null {
  useLiveConnection(userId);
  return null;
}

/** Everything that runs while a member is signed in, whichever screen is open. */
export function MemberRuntime({ userId }: { userId: string }): ReactElement {
  return (
    <>
      {FEATURES.map(({ Runtime }, index) => Runtime && <Runtime key={index} />)}
      {/* It unmounts last, so that a feature's cleanup can still send a command. */}
      <LiveConnection userId={userId} />
    </>
  );
}
