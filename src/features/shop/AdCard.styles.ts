import { createStyles } from '../../theme';

export const useStyles = createStyles(theme => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: theme.spacing.sm,
    borderColor: theme.color.border,
    backgroundColor: theme.color.surface,
  },
  feed: { padding: theme.spacing.md, borderTopWidth: 1, borderBottomWidth: 1 },
  play: { padding: theme.spacing.sm, borderWidth: 1, borderRadius: theme.radius.card },
  picture: {
    width: 68,
    height: 68,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: theme.radius.input,
    backgroundColor: theme.color.accentSoft,
    overflow: 'hidden',
  },
  adLabel: {
    paddingHorizontal: 6,
    borderRadius: 6,
    backgroundColor: theme.color.surfaceRaised,
    overflow: 'hidden',
  },
  advertiser: { flexShrink: 1 },
}));
