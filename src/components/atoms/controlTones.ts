import type { ColorName } from '../../theme';

/** The fill and content colours of buttons, chips and badges. `glass` and `scrim` are for use over art. */
export const CONTROL_TONES = {
  primary: { fill: 'accent', content: 'onAccent' },
  secondary: { fill: 'surfaceRaised', content: 'text' },
  soft: { fill: 'accentSoft', content: 'accent' },
  inverse: { fill: 'text', content: 'background' },
  danger: { fill: 'danger', content: 'background' },
  live: { fill: 'live', content: 'onArt' },
  glass: { fill: 'glass', content: 'onArt' },
  scrim: { fill: 'scrim', content: 'onArt' },
  plain: { fill: null, content: 'text' },
  link: { fill: null, content: 'accent' },
} as const satisfies Record<string, { fill: ColorName | null; content: ColorName }>;

export type ControlTone = keyof typeof CONTROL_TONES;
