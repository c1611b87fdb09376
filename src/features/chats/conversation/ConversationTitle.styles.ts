import { createStyles } from '../../../theme';

export const useStyles = createStyles(theme => ({
  title: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: theme.spacing.sm,
    minHeight: theme.size.touchTarget,
  },
  status: { flexShrink: 1 },
}));
