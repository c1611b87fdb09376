import { useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import RotateCcw from 'lucide-react-native/icons/rotate-ccw';

import type { Item } from '@diwan/contract';

import { Column, IconButton, Pill, Row, Scene, Text } from '../../components';
import { useTranslation } from '../../locale';
import { useOwnProfile } from '../../store';
import { EntranceBanner } from '../roomEffects';
import { useStyles } from './InventoryScreen.styles';
import { ItemPreview } from './ItemPreview';

const MAX_PREVIEW_SIZE = 140;

/** Shows `item` on the member, as others see it in a room. */
export function InventoryPreview({ item }: { item: Item }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const profile = useOwnProfile();
  const [playCount, setPlayCount] = useState(0);
  const previewSize = Math.min(MAX_PREVIEW_SIZE, useWindowDimensions().height * 0.17);

  return (
    <Row gap="md" padding="md" style={styles.preview}>
      <Scene name={item.type === 'frame' ? 'zagros' : 'teahouse'} transitionMs={200} />
      <View style={[StyleSheet.absoluteFill, styles.previewScrim]} />
      <ItemPreview item={item} size={previewSize} />
      <Column gap="xxs" align="flex-start" isFlexible>
        <Text variant="caption" weight="medium" color="onArtMuted">
          {t(`rewards.type.${item.type}`)}
        </Text>
        <Text role="heading" variant="heading" color="onArt">
          {t(`items.${item.id}`)}
        </Text>
        <Pill tone="scrim" label={t(`rewards.rarity.${item.rarity}`)} />
      </Column>
      {item.type === 'effect' && (
        <>
          <View aria-hidden style={styles.entrance}>
            <EntranceBanner key={`${item.id}/${playCount}`} user={profile} effectId={item.id} />
          </View>
          <IconButton
            icon={RotateCcw}
            tone="glass"
            label={t('rewards.inventory.replay')}
            onPress={() => setPlayCount(playCount + 1)}
            style={styles.replayButton}
          />
        </>
      )}
    </Row>
  );
}
