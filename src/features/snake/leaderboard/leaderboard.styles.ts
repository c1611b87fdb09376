import { createStyles } from '../../../theme';

export const MEDAL_COLORS = ['#ffd45e', '#d5dde5', '#eba572'];

export const useStyles = createStyles(theme => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: theme.spacing.sm,
    minHeight: 52,
    paddingHorizontal: theme.spacing.md,
  },
  rank: { minWidth: 22 },
  ownRow: {
    marginHorizontal: theme.spacing.md,
    marginVertical: theme.spacing.xs,
    borderColor: theme.color.accent,
  },
  podiumPlace: { flex: 1, alignItems: 'center', gap: theme.spacing.xs },
  pedestal: {
    alignSelf: 'stretch',
    alignItems: 'center',
    paddingVertical: theme.spacing.xs,
    borderTopWidth: 3,
    borderRadius: theme.spacing.xs,
    backgroundColor: theme.color.surfaceRaised,
  },
  card: { paddingBottom: theme.spacing.xs },
  cardHeader: { paddingStart: theme.spacing.md, paddingTop: theme.spacing.xxs },
  cardMessage: { paddingHorizontal: theme.spacing.md, paddingBottom: theme.spacing.xs },
}));
