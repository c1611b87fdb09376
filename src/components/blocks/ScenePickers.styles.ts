import { StyleSheet } from 'react-native';

import { createStyles } from '../../theme';

export const useStyles = createStyles(theme => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -theme.spacing.xxs },
  background: { width: '25%' },
  region: { width: '50%' },
  regionScrim: { ...StyleSheet.absoluteFill, backgroundColor: theme.color.scrim, opacity: 0.7 },
  regionLabel: { minHeight: 64, justifyContent: 'flex-end', padding: theme.spacing.sm },
}));
