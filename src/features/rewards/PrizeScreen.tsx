import { useEffect, useState, type ReactElement } from 'react';
import { AccessibilityInfo, useWindowDimensions } from 'react-native';

import { useReducedMotion } from 'react-native-reanimated';

import { DUPLICATE_ITEM_POINTS, getItem, type DrawnItem, type Rarity } from '@diwan/contract';

import rattleSound from '../../../assets/sounds/rewards/rattle.mp3';
import {
  Button,
  Column,
  Pill,
  playSound,
  playSuccessHaptic,
  Row,
  Screen,
  Text,
} from '../../components';
import { useTranslation } from '../../locale';
import type { ScreenProps } from '../../navigation/AppFeature';
import { DarkTheme } from '../../theme';
import { Coin } from './Coin';
import { EquipButton } from './EquipButton';
import { Glow } from './Glow';
import { ItemPreview } from './ItemPreview';
import { PrizeStage } from './PrizeStage';
import { RARITY_GRADIENTS } from './rarityColors';
import { RarityLabel } from './RarityLabel';
import { REVEAL_CONFIGS } from './revealConfigs';

const MAX_STAGE_SIZE = 300;

/** False while the box shakes. It plays the sounds and announces `prizeName` on the reveal. */
function useIsRevealed(hasBox: boolean, rarity: Rarity, prizeName: string): boolean {
  const isMotionReduced = useReducedMotion();
  const [isRevealed, setIsRevealed] = useState(!hasBox || isMotionReduced);

  useEffect(() => {
    const { shakeDurationMs, sound } = REVEAL_CONFIGS[rarity];
    if (isRevealed) {
      playSuccessHaptic();
      playSound(sound);
      AccessibilityInfo.announceForAccessibility(prizeName);
      return;
    }
    playSound(rattleSound);
    const timer = setTimeout(() => setIsRevealed(true), shakeDurationMs);
    return () => clearTimeout(timer);
  }, [isRevealed, prizeName, rarity]);

  return isRevealed;
}

function PrizeCaption({ prize, name }: { prize: number | DrawnItem; name: string }): ReactElement {
  const { t } = useTranslation();
  const item = typeof prize === 'number' ? undefined : getItem(prize.itemId);
  const isDuplicate = typeof prize !== 'number' && prize.isDuplicate;

  return (
    <Column gap="xs" align="center">
      <Text weight="medium" align="center">
        {t('rewards.prize.won')}
      </Text>
      <Text role="heading" variant="title" align="center">
        {name}
      </Text>
      {item && (
        <Row gap="xs">
          <RarityLabel rarity={item.rarity} variant="label" weight="bold" />
          <Pill tone="glass" label={t(`rewards.type.${item.type}`)} />
        </Row>
      )}
      <Text color={isDuplicate ? 'gold' : 'textMuted'} align="center">
        {isDuplicate
          ? t('rewards.prize.duplicate', { points: DUPLICATE_ITEM_POINTS })
          : t(item ? 'rewards.prize.itemAdded' : 'rewards.prize.pointsAdded')}
      </Text>
    </Column>
  );
}

export function PrizeScreen({ navigation, route }: ScreenProps<'Prize'>): ReactElement {
  const { t } = useTranslation();
  const stageSize = Math.min(MAX_STAGE_SIZE, useWindowDimensions().height * 0.36);
  const { prize } = route.params;
  const item = typeof prize === 'number' ? undefined : getItem(prize.itemId);
  const isNewItem = typeof prize !== 'number' && !prize.isDuplicate;
  // Points share the gold of an epic item.
  const rarity = item?.rarity ?? 'epic';
  const name = item ? t(`items.${item.id}`) : t('rewards.prize.points', { points: prize });
  const isRevealed = useIsRevealed(item !== undefined, rarity, name);

  return (
    <DarkTheme>
      <Screen backdrop={<Glow color={RARITY_GRADIENTS[rarity][1]} />} isScrollable>
        <Column justify="flex-end" style={{ flexGrow: 1 }}>
          <PrizeStage
            size={stageSize}
            rarity={rarity}
            hasBox={item !== undefined}
            isRevealed={isRevealed}
          >
            {item ? (
              <ItemPreview item={item} size={stageSize * 0.72} />
            ) : (
              <Coin size={stageSize / 2} />
            )}
          </PrizeStage>
        </Column>
        {/* Laid out from the start, so that the reveal does not move the stage. */}
        <Column
          aria-hidden={!isRevealed}
          gap="md"
          justify="space-between"
          style={{
            flexGrow: 1,
            opacity: isRevealed ? 1 : 0,
            pointerEvents: isRevealed ? 'auto' : 'none',
          }}
        >
          <PrizeCaption prize={prize} name={name} />
          <Column gap="xs">
            {item && isNewItem && <EquipButton item={item} />}
            <Button
              label={t('common.done')}
              tone={isNewItem ? 'secondary' : 'primary'}
              onPress={() => navigation.goBack()}
            />
          </Column>
        </Column>
      </Screen>
    </DarkTheme>
  );
}
