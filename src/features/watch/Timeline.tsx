import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import Slider from '@react-native-community/slider';

import { Row, Text } from '../../components';
import { formatDuration, useTranslation } from '../../locale';
import { useTheme } from '../../theme';
import { useStyles } from './WatchPlayer.styles';

interface TimelineProps {
  positionSec: number;
  durationSec: number;
  /** Without it, the timeline only shows the position. */
  onSeek?: (positionSec: number) => Promise<void>;
}

export function Timeline({ positionSec, durationSec, onSeek }: TimelineProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { color } = useTheme();
  /** `startSec` stays the slider's value during a drag, since a new value would pull the thumb back. */
  const [drag, setDrag] = useState<{ startSec: number; positionSec: number }>();
  const shownSec = drag?.positionSec ?? positionSec;
  const accessibilityProps = {
    'aria-label': t('watch.position'),
    'aria-valuemin': 0,
    'aria-valuemax': Math.floor(durationSec),
    'aria-valuenow': Math.floor(shownSec),
    'aria-valuetext': formatDuration(shownSec),
  };

  async function finishDrag(targetSec: number): Promise<void> {
    setDrag({ startSec: targetSec, positionSec: targetSec });
    await onSeek?.(targetSec);
    setDrag(undefined);
  }

  return (
    <Row gap="xs" isFlexible style={styles.timeline}>
      <Text variant="caption" weight="medium" style={styles.time}>
        {formatDuration(shownSec)}
      </Text>
      {onSeek ? (
        <Slider
          {...accessibilityProps}
          value={drag?.startSec ?? positionSec}
          maximumValue={durationSec}
          tapToSeek
          onSlidingStart={() => setDrag({ startSec: positionSec, positionSec })}
          onValueChange={value => setDrag(current => current && { ...current, positionSec: value })}
          onSlidingComplete={finishDrag}
          minimumTrackTintColor={color.accent}
          maximumTrackTintColor={color.glassBorder}
          thumbTintColor={color.accent}
          style={styles.slider}
        />
      ) : (
        <View role="progressbar" {...accessibilityProps} style={styles.track}>
          <View style={[styles.trackFill, { width: `${(100 * positionSec) / durationSec}%` }]} />
        </View>
      )}
      <Text variant="caption" color="textMuted" style={styles.time}>
        {formatDuration(durationSec)}
      </Text>
    </Row>
  );
}
