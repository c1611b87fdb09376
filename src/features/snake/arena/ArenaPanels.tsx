import type { ReactElement } from 'react';
import { View } from 'react-native';

import Pointer from 'lucide-react-native/icons/pointer';

import { isSnakeProtected } from '@diwan/contract';

import { Column, Pill, Row, Text } from '../../../components';
import { formatNumber, useTranslation } from '../../../locale';
import { getSnakeColor } from '../colors';
import type { SnakeRun } from '../runReducer';
import { useStyles } from './arena.styles';

const TOP_RANK_COUNT = 3;

/** The leaders, and the viewer wherever they stand. */
function LiveRanking({ run }: { run: SnakeRun }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const ownSlot = run.ownSnake.slot;
  const rows = [...run.arena.snakes]
    .sort((left, right) => right.score - left.score)
    .map(({ slot, score }, index) => ({ slot, score, rank: index + 1 }))
    .filter(({ slot, rank }) => rank <= TOP_RANK_COUNT || slot === ownSlot);

  return (
    <Column role="list" aria-label={t('snake.ranking')} style={[styles.panel, styles.ranking]}>
      {rows.map(({ slot, score, rank }) => {
        const textProps = {
          variant: 'caption',
          color: 'onArt',
          weight: slot === ownSlot ? 'bold' : 'regular',
          maxFontSizeMultiplier: 1.2,
        } as const;
        return (
          <Row key={slot} role="listitem" gap="xxs">
            <Text {...textProps}>{formatNumber(rank)}</Text>
            <View style={[styles.rankingDot, { backgroundColor: getSnakeColor(slot, ownSlot) }]} />
            <Text {...textProps} numberOfLines={1} style={styles.rankingName}>
              {slot === ownSlot ? t('common.you') : run.usersBySlot[slot]?.displayName}
            </Text>
            <Text {...textProps}>{formatNumber(score)}</Text>
          </Row>
        );
      })}
    </Column>
  );
}

export function ArenaPanels({ run }: { run: SnakeRun }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.overlay}>
      <Row align="flex-start" justify="space-between">
        <Column style={styles.panel}>
          <Text variant="caption" color="onArtMuted" maxFontSizeMultiplier={1.2}>
            {t('snake.score')}
          </Text>
          <Text variant="heading" color="gold" maxFontSizeMultiplier={1.2}>
            {formatNumber(run.ownSnake.score)}
          </Text>
        </Column>
        <LiveRanking run={run} />
      </Row>
      {isSnakeProtected(run.ownSnake, run.arena.tick) && (
        <Pill icon={Pointer} tone="scrim" label={t('snake.swipeHint')} style={styles.hint} />
      )}
    </View>
  );
}
