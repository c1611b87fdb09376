import { createStyles } from '../../../theme';

export const useStyles = createStyles(theme => ({
  header: { minHeight: 60, paddingHorizontal: theme.spacing.md },
  dot: { width: 8, height: 8, borderRadius: 4, backgroundColor: theme.color.live },
  dotReconnecting: { backgroundColor: theme.color.gold },
  status: { flexShrink: 1 },
}));
