import type { ReactElement } from 'react';

import Coins from 'lucide-react-native/icons/coins';

import { BOX_ODDS, BOX_PRICE, DUPLICATE_ITEM_POINTS, RARITIES } from '@diwan/contract';

import { Button, Card, Column, Row, Text } from '../../components';
import { formatNumber, useTranslation } from '../../locale';
import { GiftBox } from './GiftBox';
import { RarityLabel } from './RarityLabel';
import { useStyles } from './RewardsScreen.styles';

interface BoxCardProps {
  points: number;
  isDisabled: boolean;
  isOpening: boolean;
  onOpen: () => void;
}

export function BoxCard({ points, isDisabled, isOpening, onOpen }: BoxCardProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const missingPoints = BOX_PRICE - points;

  return (
    <Card gap="sm" padding="sm">
      <Row gap="xs">
        <GiftBox size={56} />
        <Column isFlexible>
          <Text weight="bold">{t('rewards.box.title')}</Text>
          <Text variant="caption" color="textMuted">
            {missingPoints > 0
              ? t('rewards.box.missingPoints', { points: missingPoints })
              : t('rewards.box.duplicateRule', { points: DUPLICATE_ITEM_POINTS })}
          </Text>
        </Column>
        <Button
          size="small"
          icon={Coins}
          label={formatNumber(BOX_PRICE)}
          aria-label={t('rewards.box.open', { price: BOX_PRICE })}
          disabled={isDisabled || missingPoints > 0}
          isLoading={isOpening}
          onPress={onOpen}
        />
      </Row>
      <Row gap="xxs" align="stretch">
        {RARITIES.map(rarity => (
          <Column key={rarity} accessible isFlexible style={styles.odds}>
            <Text variant="label" weight="bold" align="center">
              {t('rewards.box.percent', { value: BOX_ODDS[rarity] })}
            </Text>
            <RarityLabel rarity={rarity} />
          </Column>
        ))}
      </Row>
    </Card>
  );
}
