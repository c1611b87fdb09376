import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useNavigation } from '@react-navigation/native';
import Crown from 'lucide-react-native/icons/crown';

import type { SnakeLeaderboardEntry } from '@diwan/contract';

import {
  Avatar,
  Column,
  Icon,
  Pressable,
  Row,
  Text,
  UserName,
  type PressableProps,
} from '../../../components';
import { formatDate, formatNumber, useTranslation } from '../../../locale';
import { MEDAL_COLORS, useStyles } from './leaderboard.styles';

/** Second place, first place, third place. */
const PODIUM_ORDER = [1, 0, 2];
export const PODIUM_SIZE = PODIUM_ORDER.length;

/** `month` is `YYYY-MM`. Its middle is in the same month in every time zone. */
export function formatMonth(month: string): string {
  return formatDate(`${month}-15`, 'MMMM');
}

function EntryButton({
  entry,
  ...props
}: Omit<PressableProps, 'label'> & { entry: SnakeLeaderboardEntry }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { rank, user, score } = entry;
  return (
    <Pressable
      {...props}
      label={t('snake.leaderboard.entry', { rank, name: user.displayName, score })}
      onPress={() => navigation.navigate('Profile', { userId: user.id })}
    />
  );
}

export function EntryRow({ entry }: { entry: SnakeLeaderboardEntry }): ReactElement {
  const styles = useStyles();
  return (
    <EntryButton entry={entry} style={styles.row}>
      <Text weight="bold" style={styles.rank}>
        {formatNumber(entry.rank)}
      </Text>
      <Avatar user={entry.user} size={32} />
      <Column isFlexible>
        <UserName user={entry.user} weight="medium" />
      </Column>
      <Text weight="bold">{formatNumber(entry.score)}</Text>
    </EntryButton>
  );
}

export function Podium({ entries }: { entries: SnakeLeaderboardEntry[] }): ReactElement {
  const styles = useStyles();
  return (
    <Row gap="xs" align="flex-end">
      {PODIUM_ORDER.map(index => {
        const entry = entries[index];
        if (!entry) return <View key={index} style={styles.podiumPlace} />;
        const color = MEDAL_COLORS[entry.rank - 1];
        return (
          <EntryButton key={index} entry={entry} style={styles.podiumPlace}>
            {entry.rank === 1 && <Icon icon={Crown} color="gold" isFilled />}
            <Avatar user={entry.user} size={index === 0 ? 64 : 52} />
            <Text variant="label" weight="bold" numberOfLines={1}>
              {entry.user.displayName}
            </Text>
            <View
              style={[styles.pedestal, { borderColor: color, minHeight: 104 - 16 * entry.rank }]}
            >
              <Text variant="heading" style={{ color }}>
                {formatNumber(entry.rank)}
              </Text>
              <Text variant="label" weight="bold">
                {formatNumber(entry.score)}
              </Text>
            </View>
          </EntryButton>
        );
      })}
    </Row>
  );
}
