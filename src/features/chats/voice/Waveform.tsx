import type { ReactElement } from 'react';
import { View } from 'react-native';

import { WAVEFORM_MAX_LEVEL } from '@diwan/contract';

import { Row } from '../../../components';
import { useTheme, type ColorName } from '../../../theme';
import { useStyles } from './Waveform.styles';

const MIN_BAR_HEIGHT = 3;
const MAX_BAR_HEIGHT = 26;

interface WaveformProps {
  levels: number[];
  color: ColorName;
  /** From 0 to 1. Later bars are dimmed. */
  playedFraction?: number;
}

export function Waveform({ levels, color, playedFraction = 1 }: WaveformProps): ReactElement {
  const styles = useStyles();
  const backgroundColor = useTheme().color[color];
  return (
    <Row aria-hidden justify="space-between" style={styles.waveform}>
      {levels.map((level, index) => (
        <View
          key={index}
          style={[
            styles.bar,
            {
              backgroundColor,
              height: Math.max(MIN_BAR_HEIGHT, (level / WAVEFORM_MAX_LEVEL) * MAX_BAR_HEIGHT),
            },
            index / levels.length >= playedFraction && styles.unplayedBar,
          ]}
        />
      ))}
    </Row>
  );
}
