import { createStyles } from '../../theme';

export const useStyles = createStyles(theme => ({
  // Both members must read the groups in the same order, whatever their languages.
  groupRow: { flexDirection: theme.isRtl ? 'row-reverse' : 'row' },
  group: { flex: 1, letterSpacing: 1, fontVariant: ['tabular-nums'] },
}));
