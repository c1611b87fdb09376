import { StyleSheet } from 'react-native';

import { createStyles } from '../../theme';

export const useStyles = createStyles(theme => ({
  grid: { flexWrap: 'wrap' },
  tile: { flexBasis: '45%', flexGrow: 1 },
  content: { minHeight: 64, justifyContent: 'flex-end', padding: theme.spacing.sm },
  scrim: { ...StyleSheet.absoluteFill, backgroundColor: theme.color.scrim, opacity: 0.7 },
}));
