import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { LucideIcon } from 'lucide-react-native';
import Coins from 'lucide-react-native/icons/coins';
import Copy from 'lucide-react-native/icons/copy';
import Dice5 from 'lucide-react-native/icons/dice-5';
import Gift from 'lucide-react-native/icons/gift';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import LoaderPinwheel from 'lucide-react-native/icons/loader-pinwheel';
import Worm from 'lucide-react-native/icons/worm';

import {
  DAILY_GAME_POINTS_CAP,
  rewardRoutes,
  type PointEntry,
  type PointReason,
} from '@diwan/contract';

import { usePagedQuery } from '../../api';
import { Card, Column, EmptyState, Icon, PagedList, Row, Screen, Text } from '../../components';
import { formatDayAndTime, formatNumber, useTranslation } from '../../locale';
import type { ScreenProps } from '../../navigation/AppFeature';
import { Coin } from './Coin';
import { useStyles } from './PointsHistoryScreen.styles';
import { refetchRewards, useRewards } from './queries';

const REASON_ICONS: Record<PointReason, LucideIcon> = {
  snake: Worm,
  ludo: Dice5,
  quiz: Lightbulb,
  wheel: LoaderPinwheel,
  box: Gift,
  duplicate: Copy,
};

function BalanceSummary(): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const rewards = useRewards().data;
  if (!rewards) return null;
  const { points, gamePointsToday } = rewards;

  return (
    <Card gap="md" padding="md" style={styles.summary}>
      <Row gap="sm">
        <Coin size={56} />
        <Column accessible isFlexible>
          <Text variant="label" color="textMuted">
            {t('rewards.history.balance')}
          </Text>
          <Text variant="title">{formatNumber(points)}</Text>
        </Column>
      </Row>
      <Column accessible gap="xs">
        <Row gap="xs">
          <Column isFlexible>
            <Text variant="label" color="textMuted">
              {t('rewards.gamePoints')}
            </Text>
          </Column>
          <Text variant="label" weight="bold">
            {t('rewards.fraction', { value: gamePointsToday, total: DAILY_GAME_POINTS_CAP })}
          </Text>
        </Row>
        <View style={styles.capTrack}>
          <View
            style={[
              styles.capFill,
              { width: `${(gamePointsToday / DAILY_GAME_POINTS_CAP) * 100}%` },
            ]}
          />
        </View>
      </Column>
    </Card>
  );
}

function PointEntryRow({ entry }: { entry: PointEntry }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const isCredit = entry.amount > 0;
  const signedAmount = (isCredit ? '+' : '−') + formatNumber(Math.abs(entry.amount));

  return (
    <Row accessible gap="sm" style={styles.entry}>
      <View style={styles.entryIcon}>
        <Icon icon={REASON_ICONS[entry.reason]} color="accent" />
      </View>
      <Column isFlexible>
        <Text weight="medium">{t(`rewards.history.reasons.${entry.reason}`)}</Text>
        <Text variant="label" color="textMuted">
          {formatDayAndTime(entry.createdAt)}
        </Text>
      </Column>
      <Text variant="subheading" color={isCredit ? 'success' : 'text'}>
        {signedAmount}
      </Text>
    </Row>
  );
}

export function PointsHistoryScreen({ navigation }: ScreenProps<'PointsHistory'>): ReactElement {
  const { t } = useTranslation();
  const query = usePagedQuery(rewardRoutes.listPointEntries, { query: {} });

  return (
    <Screen title={t('rewards.history.title')}>
      <PagedList
        query={query}
        keyExtractor={entry => entry.id}
        renderItem={({ item }) => <PointEntryRow entry={item} />}
        ListHeaderComponent={BalanceSummary}
        onRefresh={refetchRewards}
        emptyState={
          <EmptyState
            icon={Coins}
            title={t('rewards.history.emptyTitle')}
            message={t('rewards.history.emptyMessage')}
            action={{
              label: t('rewards.wheel.title'),
              onPress: () => navigation.popTo('Rewards'),
            }}
          />
        }
      />
    </Screen>
  );
}
