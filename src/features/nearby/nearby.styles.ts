import { StyleSheet } from 'react-native';

import { createStyles } from '../../theme';

export const RADAR_HEIGHT = 188;

export const useStyles = createStyles(theme => ({
  radar: {
    height: RADAR_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: theme.radius.card,
    overflow: 'hidden',
    backgroundColor: theme.roomTint,
  },
  radarScrim: { ...StyleSheet.absoluteFill, backgroundColor: theme.color.scrim, opacity: 0.55 },
  radarRing: {
    position: 'absolute',
    borderRadius: theme.radius.pill,
    borderWidth: 1,
    borderColor: theme.color.glassBorder,
    backgroundColor: 'rgba(255, 255, 255, 0.06)',
  },
  radarAvatar: { borderRadius: theme.radius.pill, borderWidth: 2, borderColor: theme.color.onArt },
  radarMember: { position: 'absolute' },
  factIcon: {
    padding: theme.spacing.xs,
    borderRadius: theme.radius.pill,
    backgroundColor: theme.color.accentSoft,
  },
  radius: { paddingHorizontal: theme.spacing.md, paddingTop: theme.spacing.sm },
  sliderTrack: { direction: 'ltr' },
  slider: { height: theme.size.touchTarget },
  listHeader: { padding: theme.spacing.md, paddingTop: theme.spacing.xxs },
}));
