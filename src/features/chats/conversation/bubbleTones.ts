import type { ColorName } from '../../../theme';

export interface BubbleTone {
  fill: ColorName;
  text: ColorName;
  /** The time and the delivery icon. */
  detail: ColorName;
  /** The play button and the waveform. */
  control: ColorName;
}

export const BUBBLE_TONES = {
  incoming: { fill: 'surfaceRaised', text: 'text', detail: 'textMuted', control: 'accent' },
  outgoing: { fill: 'accent', text: 'onAccent', detail: 'onAccent', control: 'onAccent' },
  notSent: { fill: 'accentSoft', text: 'text', detail: 'textMuted', control: 'accent' },
} satisfies Record<string, BubbleTone>;
