import fc from 'fast-check';

import { roomEvents, SEAT_COUNT } from '@diwan/contract';

import { buildUser } from '../../../../test/app/builders';
import {
  buildRoomMessage,
  buildSeat,
  buildSnapshot,
  ROOM_ID,
} from '../../../../test/app/roomBuilders';
import { applyUpdate, UPDATE_RULES } from './snapshotUpdates';

function createUpdate(event, payload) {
  return UPDATE_RULES.find(rule => rule.event === event).createUpdate({
    roomId: ROOM_ID,
    ...payload,
  });
}

test('a seat event keeps the identity of the other seats', () => {
  const snapshot = buildSnapshot();

  const { seats } = applyUpdate(
    snapshot,
    createUpdate(roomEvents.seatUpdated, { version: 2, seats: [buildSeat(1, buildUser())] }),
  );

  expect(seats.map((seat, index) => seat === snapshot.seats[index])).toEqual([
    true,
    false,
    true,
    true,
    true,
    true,
    true,
    true,
  ]);
});

test('a chat line from a later version reveals a gap', () => {
  expect(
    applyUpdate(
      buildSnapshot(),
      createUpdate(roomEvents.messageNew, { version: 2, message: buildRoomMessage('Silav') }),
    ),
  ).toBeNull();
});

test('a chat line that the snapshot holds is not repeated', () => {
  const message = buildRoomMessage('Silav');

  const { messages } = applyUpdate(
    buildSnapshot({ messages: [message] }),
    createUpdate(roomEvents.messageNew, { version: 1, message }),
  );

  expect(messages).toEqual([message]);
});

test('in any delivery order, seat events give the state of their version or report a gap', () => {
  const seatIndexes = fc.array(fc.integer({ min: 0, max: SEAT_COUNT - 1 }), { minLength: 1 });
  fc.assert(
    fc.property(seatIndexes, fc.array(fc.nat()), (indexes, deliveries) => {
      const initialSnapshot = buildSnapshot({ version: 0 });
      const changes = indexes.map(index => buildSeat(index, buildUser()));
      let snapshot = initialSnapshot;
      for (const delivery of deliveries) {
        const position = delivery % changes.length;
        snapshot =
          applyUpdate(
            snapshot,
            createUpdate(roomEvents.seatUpdated, {
              version: position + 1,
              seats: [changes[position]],
            }),
          ) ?? snapshot;
      }

      const appliedChanges = changes.slice(0, snapshot.version);
      expect(snapshot.seats).toEqual(
        initialSnapshot.seats.map(
          seat => appliedChanges.findLast(({ index }) => index === seat.index) ?? seat,
        ),
      );
    }),
    { seed: 2103 },
  );
});
