import { StyleSheet } from 'react-native';

import { createStyles } from '../../theme';

export const useStyles = createStyles(theme => ({
  hero: {
    minHeight: 190,
    borderRadius: theme.radius.card,
    backgroundColor: theme.roomTint,
    overflow: 'hidden',
  },
  heroScrim: { ...StyleSheet.absoluteFill, backgroundColor: theme.color.scrim },
  ownedLabel: {
    minHeight: theme.size.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: theme.spacing.md,
  },
}));
