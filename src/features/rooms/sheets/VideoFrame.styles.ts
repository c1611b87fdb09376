import { StyleSheet } from 'react-native';

import { createStyles } from '../../../theme';

export const useStyles = createStyles(theme => ({
  frame: {
    width: '100%',
    maxWidth: 420,
    aspectRatio: 1,
    alignSelf: 'center',
    borderRadius: theme.radius.card,
    overflow: 'hidden',
    backgroundColor: theme.color.background,
  },
  video: StyleSheet.absoluteFill,
  badge: { position: 'absolute', top: theme.spacing.sm, start: theme.spacing.sm },
  flip: { position: 'absolute', bottom: theme.spacing.sm, end: theme.spacing.sm },
}));
