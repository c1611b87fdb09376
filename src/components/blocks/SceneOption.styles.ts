import { createStyles } from '../../theme';

export const useStyles = createStyles(theme => ({
  ring: { padding: 2, borderWidth: 2, borderColor: 'transparent', borderRadius: theme.radius.card },
  ringSelected: { borderColor: theme.color.accent },
  tile: { flexGrow: 1, borderRadius: theme.radius.input, overflow: 'hidden' },
  check: {
    position: 'absolute',
    end: 6,
    bottom: 6,
    padding: theme.spacing.xxs,
    borderRadius: theme.radius.pill,
    backgroundColor: theme.color.accent,
  },
}));
