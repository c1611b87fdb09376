import type { ColorName } from '../../../theme';
import type { Stamp } from './MessageStamp';

export interface BubbleTone {
  fill: ColorName;
  text: ColorName;
  /** The time and the delivery icon. */
  detail: ColorName;
  /** The play button and the waveform. */
  control: ColorName;
}

const BUBBLE_TONES = {
  incoming: { fill: 'surfaceRaised', text: 'text', detail: 'textMuted', control: 'accent' },
  // In a light palette, `surfaceRaised` hardly differs from the background.
  incomingOnLight: { fill: 'surface', text: 'text', detail: 'textMuted', control: 'accent' },
  outgoing: { fill: 'accent', text: 'onAccent', detail: 'onAccent', control: 'onAccent' },
  notSent: { fill: 'accentSoft', text: 'text', detail: 'textMuted', control: 'accent' },
} satisfies Record<string, BubbleTone>;

export function getBubbleTone(delivery: Stamp['delivery'], isDark: boolean): BubbleTone {
  if (delivery === null) return isDark ? BUBBLE_TONES.incoming : BUBBLE_TONES.incomingOnLight;
  return delivery === 'notSent' ? BUBBLE_TONES.notSent : BUBBLE_TONES.outgoing;
}
