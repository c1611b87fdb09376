import type { ReactElement } from 'react';

import { FlashList } from '@shopify/flash-list';
import Timer from 'lucide-react-native/icons/timer';
import Trophy from 'lucide-react-native/icons/trophy';

import { SNAKE_LEADERBOARD_SIZE, snakeRoutes, type SnakeLeaderboard } from '@diwan/contract';

import { useApiQuery } from '../../../api';
import {
  Card,
  Column,
  EmptyState,
  Icon,
  ListRow,
  QueryView,
  Row,
  Text,
  useNow,
} from '../../../components';
import { useTranslation } from '../../../locale';
import { useOwnProfile } from '../../../store';
import { EntryRow, formatMonth, Podium, PODIUM_SIZE } from './entries';
import { useStyles } from './leaderboard.styles';

const MINUTE_MS = 60_000;

function SeasonHeading({
  month,
  resetsAt,
}: Pick<SnakeLeaderboard, 'month' | 'resetsAt'>): ReactElement {
  const { t } = useTranslation();
  const minuteCount = Math.max(
    0,
    Math.ceil((Date.parse(resetsAt) - useNow(MINUTE_MS)) / MINUTE_MS),
  );
  const days = Math.floor(minuteCount / (24 * 60));
  const hours = Math.floor(minuteCount / 60) % 24;
  return (
    <Column align="center">
      <Text role="heading" variant="subheading" align="center">
        {t('snake.leaderboard.title', { month: formatMonth(month) })}
      </Text>
      <Row gap="xxs">
        <Icon icon={Timer} size={16} color="textMuted" />
        <Text variant="label" color="textMuted">
          {days > 0
            ? t('snake.leaderboard.resetsInDays', { days, hours })
            : t('snake.leaderboard.resetsInHours', { hours, minutes: minuteCount % 60 })}
        </Text>
      </Row>
    </Column>
  );
}

export function Leaderboard({ onPlay }: { onPlay: () => void }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const profile = useOwnProfile();
  const query = useApiQuery(snakeRoutes.getLeaderboard, {
    query: { limit: SNAKE_LEADERBOARD_SIZE },
  });

  return (
    <QueryView query={query}>
      {({ month, resetsAt, entries, ownStanding }) =>
        entries.length === 0 ? (
          <EmptyState
            icon={Trophy}
            title={t('snake.leaderboard.empty.title')}
            message={t('snake.leaderboard.empty.message')}
            action={{ label: t('snake.play'), onPress: onPlay }}
          />
        ) : (
          <>
            <FlashList
              data={entries.slice(PODIUM_SIZE)}
              keyExtractor={entry => entry.user.id}
              renderItem={({ item }) => <EntryRow entry={item} />}
              ListHeaderComponent={
                <Column gap="md" padding="md">
                  <SeasonHeading month={month} resetsAt={resetsAt} />
                  <Podium entries={entries} />
                </Column>
              }
            />
            <Card style={styles.ownRow}>
              {ownStanding ? (
                <EntryRow entry={{ ...ownStanding, user: profile }} />
              ) : (
                <ListRow icon={Trophy} label={t('snake.leaderboard.unranked')} onPress={onPlay} />
              )}
            </Card>
          </>
        )
      }
    </QueryView>
  );
}
