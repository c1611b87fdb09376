import type { ReactElement } from 'react';

import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';

import { Card, Column, Icon, Pressable, Row, Text } from '../../components';
import { useTranslation } from '../../locale';
import { formatNextSpin } from './formatNextSpin';
import { useRefetchRewardsAt, useRewards } from './queries';
import { Wheel } from './Wheel';

/** A card that opens Rewards, and says whether today's spin is ready. */
export function LuckyWheelRow(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const nextSpinAt = useRewards().data?.nextSpinAt;
  useRefetchRewardsAt(nextSpinAt);

  const isReady = nextSpinAt === null;
  const status = nextSpinAt
    ? formatNextSpin(t, nextSpinAt)
    : t(isReady ? 'rewards.wheel.ready' : 'rewards.wheel.hint');

  return (
    <Pressable
      label={t('rewards.wheel.title')}
      accessibilityHint={status}
      onPress={() => navigation.navigate('Rewards')}
    >
      <Card padding="sm">
        <Row gap="sm">
          <Wheel size={68} />
          <Column isFlexible>
            <Text weight="bold">{t('rewards.wheel.title')}</Text>
            <Text
              variant="label"
              weight={isReady ? 'medium' : 'regular'}
              color={isReady ? 'accent' : 'textMuted'}
            >
              {status}
            </Text>
          </Column>
          <Icon icon={ChevronRight} size={20} color="textMuted" isDirectional />
        </Row>
      </Card>
    </Pressable>
  );
}
