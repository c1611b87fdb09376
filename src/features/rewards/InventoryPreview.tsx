import { useState, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import RotateCcw from 'lucide-react-native/icons/rotate-ccw';

import type { Item } from '@diwan/contract';

import { Column, IconButton, Row, Scene, Text } from '../../components';
import { useTranslation } from '../../locale';
import { useOwnProfile } from '../../store';
import { DarkTheme, useTheme } from '../../theme';
import { EntranceBanner } from '../roomEffects';
import { useStyles } from './InventoryScreen.styles';
import { ItemPreview } from './ItemPreview';
import { RarityLabel } from './RarityLabel';

const MAX_PREVIEW_SIZE = 140;

function ItemCaption({ item }: { item: Item }): ReactElement {
  const { t } = useTranslation();
  return (
    <Column align="flex-start" isFlexible>
      <Text role="heading" variant="heading" color="onArt">
        {t(`items.${item.id}`)}
      </Text>
      <RarityLabel rarity={item.rarity} variant="label" weight="bold" />
    </Column>
  );
}

/** Shows `item` on the member, as others see it in a room. */
export function InventoryPreview({ item }: { item: Item }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { spacing } = useTheme();
  const profile = useOwnProfile();
  const [playCount, setPlayCount] = useState(0);
  const previewSize = Math.min(MAX_PREVIEW_SIZE, useWindowDimensions().height * 0.17);

  return (
    <DarkTheme>
      <Column
        padding="md"
        justify="space-between"
        style={[styles.preview, { minHeight: previewSize + 2 * spacing.md }]}
      >
        <Scene name={item.type === 'frame' ? 'zagros' : 'teahouse'} transitionMs={200} />
        <View style={styles.previewScrim} />
        {item.type === 'frame' ? (
          <Row gap="md">
            <ItemPreview item={item} size={previewSize} />
            <ItemCaption item={item} />
          </Row>
        ) : (
          <>
            <Row gap="md" align="flex-start">
              <ItemCaption item={item} />
              <IconButton
                icon={RotateCcw}
                tone="glass"
                label={t('rewards.inventory.replay')}
                onPress={() => setPlayCount(playCount + 1)}
              />
            </Row>
            <EntranceBanner key={`${item.id}/${playCount}`} user={profile} effectId={item.id} />
          </>
        )}
      </Column>
    </DarkTheme>
  );
}
