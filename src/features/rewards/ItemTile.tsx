import { Children, type PropsWithChildren, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { LinearGradient } from 'expo-linear-gradient';
import Check from 'lucide-react-native/icons/check';
import Lock from 'lucide-react-native/icons/lock';

import type { Item } from '@diwan/contract';

import { Icon, Pressable, Text } from '../../components';
import { useTranslation } from '../../locale';
import { addOpacity } from '../../theme';
import { ItemPreview } from './ItemPreview';
import { useStyles } from './ItemTile.styles';
import { RARITY_GRADIENTS } from './rarityColors';
import { RarityLabel } from './RarityLabel';
import { useIsEquipped } from './useIsEquipped';

interface ItemTileProps {
  item: Item;
  onPress: () => void;
  isSelected?: boolean;
  /** The member does not own the item. */
  isLocked?: boolean;
  /** A control at the bottom of the tile. */
  footer?: ReactNode;
}

export function ItemTile({
  item,
  onPress,
  isSelected,
  isLocked,
  footer,
}: ItemTileProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const isEquipped = useIsEquipped(item);
  const [tint] = RARITY_GRADIENTS[item.rarity];
  const labelParts = [
    t(`items.${item.id}`),
    t(`rewards.rarity.${item.rarity}`),
    isEquipped && t('rewards.inventory.equipped'),
    isLocked && t('rewards.inventory.locked'),
  ];

  return (
    <View style={[styles.tile, isSelected && styles.selectedTile]}>
      {item.rarity !== 'common' && (
        <LinearGradient
          colors={[addOpacity(tint, 0.24), addOpacity(tint, 0)]}
          style={StyleSheet.absoluteFill}
        />
      )}
      <Pressable
        label={labelParts.filter(Boolean).join(', ')}
        onPress={onPress}
        style={styles.body}
      >
        <View style={[styles.preview, isLocked && styles.lockedPreview]}>
          <ItemPreview item={item} size={72} />
        </View>
        <Text variant="label" weight="bold" align="center" numberOfLines={2}>
          {t(`items.${item.id}`)}
        </Text>
        <RarityLabel rarity={item.rarity} />
        {isEquipped && (
          <View style={[styles.badge, styles.equippedBadge]}>
            <Icon icon={Check} size={14} color="onAccent" />
          </View>
        )}
        {isLocked && (
          <View style={styles.badge}>
            <Icon icon={Lock} size={12} color="textMuted" />
          </View>
        )}
      </Pressable>
      {footer !== undefined && <View style={styles.footer}>{footer}</View>}
    </View>
  );
}

export function ItemGrid({
  columnCount = 3,
  children,
}: PropsWithChildren<{ columnCount?: number }>): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.grid}>
      {Children.map(children, child => (
        // Rounded down, so that floating-point error cannot wrap the last column.
        <View style={[styles.cell, { width: `${Math.floor(1000 / columnCount) / 10}%` }]}>
          {child}
        </View>
      ))}
    </View>
  );
}
