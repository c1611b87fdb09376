import { createStyles } from '../../../theme';

export const useStyles = createStyles(() => ({
  waveform: { flex: 1, pointerEvents: 'none' },
  bar: { width: 2.5, borderRadius: 2 },
  unplayedBar: { opacity: 0.4 },
}));
