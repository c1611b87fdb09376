import { StyleSheet } from 'react-native';

import { createStyles } from '../../../theme';

export const ROOM_CARD_HEIGHT = 122;
export const REGIONAL_CARD_HEIGHT = 84;

export const useStyles = createStyles(theme => ({
  card: { borderRadius: theme.radius.card, overflow: 'hidden', backgroundColor: theme.roomTint },
  scrim: StyleSheet.absoluteFill,
  roomCard: {
    minHeight: ROOM_CARD_HEIGHT,
    justifyContent: 'space-between',
    gap: theme.spacing.sm,
    padding: 14,
  },
  speakers: { flex: 1, overflow: 'hidden' },
  regionalGrid: { flexDirection: 'row', flexWrap: 'wrap', gap: 10 },
  regionalCard: {
    flexGrow: 1,
    flexBasis: '45%',
    minHeight: REGIONAL_CARD_HEIGHT,
    justifyContent: 'flex-end',
    padding: theme.spacing.sm,
  },
  regionalCount: { flexShrink: 1 },
  list: { paddingHorizontal: theme.spacing.md, paddingBottom: theme.spacing.xs },
  listItem: { paddingBottom: 10 },
  listHeader: { paddingTop: theme.spacing.xxs, paddingBottom: theme.spacing.sm },
  search: { paddingHorizontal: theme.spacing.md, paddingBottom: theme.spacing.sm },
}));
