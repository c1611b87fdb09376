import { StyleSheet } from 'react-native';

import { createStyles } from '../../theme';

export const useStyles = createStyles(theme => ({
  fill: { flex: 1 },
  backdrop: { ...StyleSheet.absoluteFill, backgroundColor: 'black' },
  stage: { flex: 1, overflow: 'hidden' },
  page: { ...StyleSheet.absoluteFill, overflow: 'hidden' },
  photo: { flex: 1, pointerEvents: 'none' },
  counter: { alignSelf: 'center' },
  centered: { ...StyleSheet.absoluteFill, alignItems: 'center', justifyContent: 'center' },
  bar: {
    position: 'absolute',
    start: theme.spacing.md,
    end: theme.spacing.md,
    pointerEvents: 'box-none',
  },
}));
