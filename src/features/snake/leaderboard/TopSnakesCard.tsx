import { useCallback, type ReactElement } from 'react';

import { useFocusEffect, useNavigation } from '@react-navigation/native';

import { snakeRoutes } from '@diwan/contract';

import { useApiQuery } from '../../../api';
import { Button, Card, Column, Row, Skeleton, Text } from '../../../components';
import { useTranslation } from '../../../locale';
import { useTheme } from '../../../theme';
import { EntryRow, formatMonth, PODIUM_SIZE } from './entries';
import { useStyles } from './leaderboard.styles';

const SKELETON_HEIGHT = 210;

/** The month's first three. Without data it shows nothing: the full leaderboard explains the error. */
export function TopSnakesCard(): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const { radius } = useTheme();
  const navigation = useNavigation();
  const { data, error, mutate } = useApiQuery(
    snakeRoutes.getLeaderboard,
    { query: { limit: PODIUM_SIZE } },
    { revalidateOnMount: false },
  );
  useFocusEffect(useCallback(() => void mutate(), [mutate]));
  if (!data) return error ? null : <Skeleton height={SKELETON_HEIGHT} radius={radius.card} />;

  return (
    <Card style={styles.card}>
      <Row style={styles.cardHeader}>
        <Column isFlexible>
          <Text role="heading" weight="bold">
            {t('snake.leaderboard.title', { month: formatMonth(data.month) })}
          </Text>
        </Column>
        <Button
          label={t('snake.leaderboard.seeAll')}
          tone="link"
          size="small"
          onPress={() => navigation.navigate('SnakeArena', { tab: 'leaderboard' })}
        />
      </Row>
      {data.entries.map(entry => (
        <EntryRow key={entry.user.id} entry={entry} />
      ))}
      {data.entries.length === 0 && (
        <Text color="textMuted" style={styles.cardMessage}>
          {t('snake.leaderboard.empty.message')}
        </Text>
      )}
    </Card>
  );
}
