import { memo, useCallback, type PropsWithChildren, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { useFocusEffect } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import Svg, { G, Path } from 'react-native-svg';

import { snakeRoutes } from '@diwan/contract';

import { useApiQuery } from '../../api';
import { Column, Text } from '../../components';
import { useTranslation } from '../../locale';
import { FoodShape, HeadShape } from './arena/shapes';
import { ARENA_COLORS, OWN_SNAKE_COLOR, RIVAL_SNAKE_COLOR } from './colors';
import { useStyles } from './SnakeBanner.styles';

const ART_WIDTH = 360;
const ART_HEIGHT = 190;
const GRADIENT = [ARENA_COLORS.groundLight, ARENA_COLORS.ground] as const;
const DOT_ROWS_PATH = Array.from({ length: 11 }, (_unused, row) => `M9 ${9 + 18 * row}H360`).join(
  '',
);
const BODY_PROPS = { fill: 'none', strokeWidth: 17, strokeLinejoin: 'round' } as const;

const BannerArt = memo(function BannerArt({ width }: { width: number }): ReactElement {
  return (
    <Svg
      width={width}
      height={(width * ART_HEIGHT) / ART_WIDTH}
      viewBox={`0 0 ${ART_WIDTH} ${ART_HEIGHT}`}
    >
      <Path
        d={DOT_ROWS_PATH}
        stroke={ARENA_COLORS.eye}
        strokeOpacity={0.1}
        strokeWidth={2.4}
        strokeLinecap="round"
        strokeDasharray="0.1 17.9"
      />
      <Path d="M204 190V142H246V84H284" stroke={OWN_SNAKE_COLOR} {...BODY_PROPS} />
      <Path d="M360 164H282V128H318" stroke={RIVAL_SNAKE_COLOR} {...BODY_PROPS} />
      <G transform="translate(284 84) scale(1.85)">
        <HeadShape color={OWN_SNAKE_COLOR} />
      </G>
      <G transform="translate(318 128) scale(1.85)">
        <HeadShape color={RIVAL_SNAKE_COLOR} />
      </G>
      <G transform="translate(328 83) scale(1.25)">
        <FoodShape kind="fruit" />
      </G>
      <G transform="translate(290 36) scale(1.3)">
        <FoodShape kind="star" />
      </G>
    </Svg>
  );
});

/** The game's name, how many play it now, and `children` at the bottom. */
export function SnakeBanner({ children }: PropsWithChildren): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { width } = useWindowDimensions();
  const { data, mutate } = useApiQuery(
    snakeRoutes.getPlayerCount,
    {},
    { revalidateOnMount: false },
  );
  useFocusEffect(useCallback(() => void mutate(), [mutate]));

  return (
    <LinearGradient colors={GRADIENT} style={styles.banner}>
      <View aria-hidden style={styles.art}>
        <BannerArt width={Math.min(ART_WIDTH, width - 32)} />
      </View>
      <Column>
        <Text role="heading" variant="heading" color="onArt">
          {t('snake.title')}
        </Text>
        <Text variant="label" color="onArtMuted">
          {data?.playerCount
            ? t('snake.playingNow', { value: data.playerCount })
            : t('snake.tagline')}
        </Text>
      </Column>
      {children}
    </LinearGradient>
  );
}
