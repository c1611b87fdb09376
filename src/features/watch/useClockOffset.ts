import useSWR from 'swr';

import { clockCommands, estimateClockOffsetMs, type ClockSample } from '@diwan/contract';

import { sendCommand } from '../../api';

const SAMPLE_COUNT = 5;
const REFRESH_INTERVAL_MS = 120_000;
const RETRY_INTERVAL_MS = 1000;

async function measureClockOffsetMs(): Promise<number> {
  const samples: ClockSample[] = [];
  while (samples.length < SAMPLE_COUNT) {
    const sentAtMs = Date.now();
    const { serverTimeMs } = await sendCommand(clockCommands.getServerTime, {});
    samples.push({ sentAtMs, serverTimeMs, receivedAtMs: Date.now() });
  }
  return estimateClockOffsetMs(samples);
}

/** Server time minus device time. Undefined until it has been measured. */
export function useClockOffsetMs(): number | undefined {
  const options = { refreshInterval: REFRESH_INTERVAL_MS, errorRetryInterval: RETRY_INTERVAL_MS };
  return useSWR('clockOffset', measureClockOffsetMs, options).data;
}
