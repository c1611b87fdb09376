import { setTimeout as sleep } from 'node:timers/promises';

const FLOW_PACKET_COUNT = 8;
const TIMEOUT_MS = 20_000;
const POLL_INTERVAL_MS = 20;

/** Counts the received packets of each track. */
export class PacketCounter<Track> {
  private readonly counts = new Map<string, number>();

  constructor(private readonly getKey: (track: Track) => string) {}

  add(track: Track | undefined) {
    if (track) this.counts.set(this.getKey(track), this.getCount(track) + 1);
  }

  getCount(track: Track) {
    return this.counts.get(this.getKey(track)) ?? 0;
  }

  /** Resolves when further packets of `track` have arrived. */
  async expectFlowing(track: Track) {
    const expectedCount = this.getCount(track) + FLOW_PACKET_COUNT;
    const deadline = Date.now() + TIMEOUT_MS;
    while (this.getCount(track) < expectedCount) {
      if (Date.now() > deadline) throw new Error(`No packets of ${this.getKey(track)} arrive`);
      await sleep(POLL_INTERVAL_MS);
    }
  }

  /** Uses `controlTrack` as the clock: its packets arrive, and those of `track` do not. */
  async expectStopped(
    track: Track,
    controlTrack: Track,
    controlCounter: PacketCounter<Track> = this,
  ) {
    // The first wait drains the packets that were in flight.
    await controlCounter.expectFlowing(controlTrack);
    const count = this.getCount(track);
    await controlCounter.expectFlowing(controlTrack);
    if (this.getCount(track) > count)
      throw new Error(`Packets of ${this.getKey(track)} still arrive`);
  }
}
