import { createStyles } from '../../theme';

export const useStyles = createStyles(theme => ({
  card: { marginHorizontal: theme.spacing.md, marginVertical: theme.spacing.xs },
  icon: {
    width: 40,
    height: 40,
    borderRadius: theme.radius.pill,
    backgroundColor: theme.color.accentSoft,
  },
  actions: { flexWrap: 'wrap' },
  action: { flexGrow: 1 },
}));
