import { createStyles } from '../../theme';

const GAP = 3;

export const useStyles = createStyles(theme => ({
  grid: { flexDirection: 'row', gap: GAP, borderRadius: theme.radius.input, overflow: 'hidden' },
  column: { flex: 1, gap: GAP },
  wideColumn: { flex: 1.5 },
  cell: { flex: 1, backgroundColor: theme.color.surfaceRaised },
  photo: { flex: 1 },
}));
