import { createStyles } from '../../theme';

export const useStyles = createStyles(theme => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -theme.spacing.xxs },
  option: {
    width: '33.33%',
    gap: theme.spacing.xxs,
    padding: theme.spacing.xxs,
    paddingBottom: theme.spacing.sm,
  },
  ring: { padding: 2, borderWidth: 2, borderColor: 'transparent', borderRadius: theme.radius.card },
  ringSelected: { borderColor: theme.color.accent },
  preview: {
    gap: 6,
    padding: theme.spacing.xs,
    borderRadius: theme.radius.input,
    borderWidth: 1,
    borderColor: theme.color.border,
    backgroundColor: theme.color.background,
  },
  banner: { height: 44, borderRadius: 10 },
  line: { height: 8, width: '70%', borderRadius: 4, backgroundColor: theme.color.accentSoft },
  button: { height: 18, borderRadius: 9, backgroundColor: theme.color.accent },
}));
