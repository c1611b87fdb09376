import { createStyles } from '../../theme';

export const useStyles = createStyles(theme => ({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    minHeight: 28,
    paddingHorizontal: 10,
    borderRadius: theme.radius.pill,
  },
  label: { flexShrink: 1 },
}));
