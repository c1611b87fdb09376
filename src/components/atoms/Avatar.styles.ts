import { StyleSheet } from 'react-native';

import { createStyles } from '../../theme';

export const useStyles = createStyles(theme => ({
  circle: {
    ...StyleSheet.absoluteFill,
    justifyContent: 'center',
    borderRadius: theme.radius.pill,
    overflow: 'hidden',
  },
  frame: { position: 'absolute', pointerEvents: 'none' },
}));
