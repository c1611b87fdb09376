import type { ReactElement } from 'react';

import { useNavigation } from '@react-navigation/native';
import Coins from 'lucide-react-native/icons/coins';

import { Button } from '../../components';
import { formatNumber, useTranslation } from '../../locale';
import { useRefetchRewardsOnFocus, useRewards } from './queries';

/** The member's balance. It opens Rewards, or `destination`. */
export function PointsButton({
  destination = 'Rewards',
}: {
  destination?: 'Rewards' | 'PointsHistory';
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const points = useRewards().data?.points;
  useRefetchRewardsOnFocus();

  return (
    <Button
      tone="soft"
      size="small"
      icon={Coins}
      label={points === undefined ? '–' : formatNumber(points)}
      aria-label={points === undefined ? t('rewards.title') : t('rewards.balance', { points })}
      onPress={() => navigation.navigate(destination)}
    />
  );
}
