import { StyleSheet } from 'react-native';

import { createStyles } from '../../theme';

export const EVENT_CARD_HEIGHT = 164;
export const EVENT_HERO_HEIGHT = 232;

export const useStyles = createStyles(theme => ({
  poster: {
    minHeight: EVENT_CARD_HEIGHT,
    justifyContent: 'space-between',
    gap: theme.spacing.sm,
    padding: 14,
    borderRadius: theme.radius.card,
    overflow: 'hidden',
    backgroundColor: theme.roomTint,
  },
  hero: { minHeight: EVENT_HERO_HEIGHT },
  scrim: StyleSheet.absoluteFill,
  dateTile: {
    minWidth: 52,
    paddingHorizontal: theme.spacing.xs,
    paddingVertical: 6,
    borderRadius: 14,
    backgroundColor: theme.color.surface,
  },
  pills: { flexWrap: 'wrap' },
  placeName: { flex: 1 },
  tabs: { paddingHorizontal: theme.spacing.md, paddingBottom: theme.spacing.sm },
  list: { paddingHorizontal: theme.spacing.md, paddingBottom: theme.spacing.md },
  listItem: { paddingTop: 10 },
  dayHeading: { paddingTop: theme.spacing.md, flexWrap: 'wrap' },
  cityGroup: { paddingTop: theme.spacing.sm },
  fact: { paddingHorizontal: theme.spacing.md, paddingVertical: theme.spacing.sm },
  invalidCard: { borderColor: theme.color.danger },
}));
