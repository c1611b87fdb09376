import { useState, type ReactElement } from 'react';
import { I18nManager, View } from 'react-native';

import Slider from '@react-native-community/slider';

import { MAX_RADIUS_KM, MIN_RADIUS_KM } from '@diwan/contract';

import { Row, Text } from '../../components';
import { useTranslation } from '../../locale';
import { useTheme } from '../../theme';
import { useStyles } from './nearby.styles';
import { setRadiusKm, useRadiusKm } from './radiusStore';

/** On a linear track, a thumb could not tell 2 km from 5 km. */
const RADIUS_STEPS_KM = [MIN_RADIUS_KM, 2, 3, 5, 10, 15, 20, 25, 30, 40, 50, 75, MAX_RADIUS_KM];

function getStepRadiusKm(index: number): number {
  return RADIUS_STEPS_KM[index] ?? MAX_RADIUS_KM;
}

export function RadiusSlider(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { color, isRtl } = useTheme();
  const radiusKm = useRadiusKm();
  // The slider is uncontrolled: `value` only positions its thumb at first.
  const [initialIndex] = useState(RADIUS_STEPS_KM.indexOf(radiusKm));
  const radiusText = t('nearby.within', { value: radiusKm });

  return (
    <View style={styles.radius}>
      <Row gap="xs" justify="space-between">
        <Text weight="medium">{t('nearby.radius')}</Text>
        <Text weight="bold" color="accent">
          {radiusText}
        </Text>
      </Row>
      {/* `inverted` mirrors the track, and a natively mirrored layout would mirror it back. */}
      <View style={I18nManager.isRTL ? styles.sliderTrack : undefined}>
        <Slider
          accessibilityLabel={t('nearby.radius')}
          aria-valuenow={RADIUS_STEPS_KM.indexOf(radiusKm)}
          accessibilityValue={{ text: radiusText }}
          value={initialIndex}
          maximumValue={RADIUS_STEPS_KM.length - 1}
          step={1}
          inverted={isRtl}
          tapToSeek
          minimumTrackTintColor={color.accent}
          maximumTrackTintColor={color.textMuted}
          thumbTintColor={color.accent}
          onValueChange={index => setRadiusKm(getStepRadiusKm(index))}
          style={styles.slider}
        />
      </View>
    </View>
  );
}
