import { createStyles } from '../../theme';

export const useStyles = createStyles(theme => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -theme.spacing.xxs },
  cell: { padding: theme.spacing.xxs },
  tile: {
    flexGrow: 1,
    borderRadius: theme.radius.card,
    borderWidth: 1.5,
    borderColor: theme.color.border,
    backgroundColor: theme.color.surface,
    overflow: 'hidden',
  },
  selectedTile: { borderColor: theme.color.accent },
  body: {
    flexGrow: 1,
    alignItems: 'center',
    paddingVertical: theme.spacing.sm,
    paddingHorizontal: 2,
  },
  preview: { marginBottom: theme.spacing.xxs },
  lockedPreview: { opacity: 0.7 },
  badge: {
    position: 'absolute',
    top: 6,
    end: 6,
    width: 22,
    height: 22,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: theme.radius.pill,
    backgroundColor: theme.color.surfaceRaised,
  },
  equippedBadge: { backgroundColor: theme.color.accent },
  footer: { padding: theme.spacing.xs, paddingTop: 0 },
}));
