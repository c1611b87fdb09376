import type { ReactElement } from 'react';

import { roomEvents, type Entrance } from '@diwan/contract';

import { useSocketEvent } from '../../api';
import { Column } from '../../components';
import { ENTRANCE_DURATION_MS, EntranceBanner } from './EntranceBanner';
import { useTransientItems } from './useTransientItems';

const MAX_VISIBLE_ENTRANCES = 2;

/** Announces the members who enter while it is mounted. */
export function Entrances({ roomId }: { roomId: string }): ReactElement {
  const [entrances, addEntrance] = useTransientItems<Entrance>(
    ENTRANCE_DURATION_MS,
    MAX_VISIBLE_ENTRANCES,
  );
  useSocketEvent(roomEvents.audienceUpdated, event => {
    if (event.roomId === roomId) event.entrances.forEach(addEntrance);
  });
  return (
    <Column gap="xxs">
      {entrances.map(({ key, value }) => (
        <EntranceBanner key={key} {...value} />
      ))}
    </Column>
  );
}
