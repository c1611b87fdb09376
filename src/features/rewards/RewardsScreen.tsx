import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { useNavigation } from '@react-navigation/native';
import Clock from 'lucide-react-native/icons/clock';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';

import type { Rewards } from '@diwan/contract';

import { useIsOffline } from '../../api';
import {
  Button,
  Column,
  LinkRow,
  QueryView,
  Screen,
  Section,
  Skeleton,
  Text,
} from '../../components';
import { useTranslation } from '../../locale';
import { DarkTheme, useTheme } from '../../theme';
import { BoxCard } from './BoxCard';
import { formatNextSpin } from './formatNextSpin';
import { Glow } from './Glow';
import { InventoryStrip } from './InventoryStrip';
import { PointsButton } from './PointsButton';
import { useRefetchRewardsAt, useRewards } from './queries';
import { useStyles } from './RewardsScreen.styles';
import { useDraws } from './useDraws';
import { Wheel } from './Wheel';

const MAX_WHEEL_SIZE = 340;

function useWheelSize(): number {
  const { width, height } = useWindowDimensions();
  return Math.min(MAX_WHEEL_SIZE, width * 0.8, height * 0.42);
}

function RewardsSkeleton(): ReactElement {
  const { t } = useTranslation();
  const { radius, size } = useTheme();
  const wheelSize = useWheelSize();
  return (
    <Column role="progressbar" aria-label={t('common.loading')} gap="lg" align="center">
      <Skeleton width={wheelSize} height={wheelSize} />
      <Skeleton width={wheelSize} height={size.button} />
      <Skeleton height={140} radius={radius.card} />
    </Column>
  );
}

function RewardsContent({ rewards }: { rewards: Rewards }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const wheelSize = useWheelSize();
  const draws = useDraws();
  const { nextSpinAt } = rewards;
  useRefetchRewardsAt(nextSpinAt);

  return (
    <Column gap="md">
      <Column gap="xs" align="center">
        <View accessible role="img" aria-label={t('rewards.wheel.description')}>
          <Wheel size={wheelSize} rotation={draws.wheelRotation} />
        </View>
        <Button
          label={nextSpinAt ? formatNextSpin(t, nextSpinAt) : t('rewards.wheel.spin')}
          icon={nextSpinAt ? Clock : undefined}
          tone={nextSpinAt ? 'inverse' : 'primary'}
          disabled={nextSpinAt !== null || isOffline || draws.isOpeningBox}
          isLoading={draws.isSpinning}
          onPress={draws.spinWheel}
          style={styles.spinButton}
        />
        <Text variant="label" color="textMuted" align="center">
          {t('rewards.wheel.hint')}
        </Text>
      </Column>
      <Column gap="xs">
        <BoxCard
          points={rewards.points}
          isDisabled={isOffline || draws.isSpinning}
          isOpening={draws.isOpeningBox}
          onOpen={draws.openBox}
        />
        <InventoryStrip ownedItemIds={rewards.ownedItemIds} />
      </Column>
      <Section>
        <LinkRow
          icon={ReceiptText}
          label={t('rewards.history.title')}
          onPress={() => navigation.navigate('PointsHistory')}
        />
        <LinkRow
          icon={ShoppingBag}
          label={t('shop.title')}
          onPress={() => navigation.navigate('Shop')}
        />
      </Section>
    </Column>
  );
}

export function RewardsScreen(): ReactElement {
  const { t } = useTranslation();
  const { gradient } = useTheme();
  const query = useRewards();

  return (
    <DarkTheme>
      <Screen
        title={t('rewards.title')}
        actions={<PointsButton destination="PointsHistory" />}
        backdrop={<Glow color={gradient[1]} />}
        isScrollable
      >
        <QueryView query={query} skeleton={<RewardsSkeleton />}>
          {rewards => <RewardsContent rewards={rewards} />}
        </QueryView>
      </Screen>
    </DarkTheme>
  );
}
