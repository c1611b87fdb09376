import { useState, type ReactElement } from 'react';
import { ScrollView } from 'react-native';

import { useNavigation } from '@react-navigation/native';
import Gift from 'lucide-react-native/icons/gift';
import Sparkles from 'lucide-react-native/icons/sparkles';

import { getItem, ITEMS, RARITIES, type Item, type ItemId } from '@diwan/contract';

import {
  Button,
  Column,
  Note,
  QueryView,
  Row,
  Screen,
  SegmentedControl,
  Skeleton,
  Text,
} from '../../components';
import { useTranslation } from '../../locale';
import type { ScreenProps } from '../../navigation/AppFeature';
import { useOwnProfile } from '../../store';
import { useTheme } from '../../theme';
import { EquipButton } from './EquipButton';
import { InventoryPreview } from './InventoryPreview';
import { useStyles } from './InventoryScreen.styles';
import { ItemGrid, ItemTile } from './ItemTile';
import { useRewards } from './queries';

const ITEM_TYPES = ['frame', 'effect'] as const;

function listItemsRarestFirst(type: Item['type']): Item[] {
  return ITEMS.filter(item => item.type === type).sort(
    (first, second) => RARITIES.indexOf(second.rarity) - RARITIES.indexOf(first.rarity),
  );
}

function InventorySkeleton(): ReactElement {
  const { t } = useTranslation();
  const { radius, size } = useTheme();
  return (
    <Column role="progressbar" aria-label={t('common.loading')} gap="md" padding="md">
      <Skeleton height={160} radius={radius.card} />
      <Skeleton height={size.touchTarget} />
      <ItemGrid>
        {ITEMS.slice(0, 6).map(item => (
          <Skeleton key={item.id} height={136} radius={radius.card} />
        ))}
      </ItemGrid>
    </Column>
  );
}

interface InventoryContentProps {
  ownedItemIds: ItemId[];
  initialItem: Item | undefined;
}

function InventoryContent({ ownedItemIds, initialItem }: InventoryContentProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation<ScreenProps<'Inventory'>['navigation']>();
  const profile = useOwnProfile();
  const isOwned = (item: Item): boolean => ownedItemIds.includes(item.id);

  function getDefaultItem(type: Item['type']): Item {
    const equippedItemId = type === 'frame' ? profile.equippedFrameId : profile.equippedEffectId;
    const candidates = listItemsRarestFirst(type);
    return equippedItemId ? getItem(equippedItemId) : (candidates.find(isOwned) ?? candidates[0]!);
  }

  const [selectedItem, setSelectedItem] = useState(() => initialItem ?? getDefaultItem('frame'));
  const items = listItemsRarestFirst(selectedItem.type);
  const ownedItems = items.filter(isOwned);
  const lockedItems = items.filter(item => !isOwned(item));

  const renderTile = (item: Item): ReactElement => (
    <ItemTile
      key={item.id}
      item={item}
      isLocked={!isOwned(item)}
      isSelected={item.id === selectedItem.id}
      onPress={() => setSelectedItem(item)}
    />
  );

  return (
    <>
      <Column gap="sm" style={styles.top}>
        <InventoryPreview item={selectedItem} />
        <SegmentedControl
          options={ITEM_TYPES.map(value => ({
            value,
            label: t(`rewards.inventory.tabs.${value}`),
          }))}
          value={selectedItem.type}
          onChange={type => setSelectedItem(getDefaultItem(type))}
        />
      </Column>
      <ScrollView key={selectedItem.type} contentContainerStyle={styles.list}>
        <Column gap="xs">
          <Row justify="space-between">
            <Text role="heading" variant="label" weight="bold">
              {t('rewards.inventory.owned')}
            </Text>
            <Text variant="label" color="textMuted">
              {t('rewards.fraction', { value: ownedItems.length, total: items.length })}
            </Text>
          </Row>
          {ownedItems.length > 0 ? (
            <ItemGrid>{ownedItems.map(renderTile)}</ItemGrid>
          ) : (
            <Note icon={Sparkles} message={t('rewards.inventory.empty')} />
          )}
        </Column>
        {lockedItems.length > 0 && (
          <Column gap="xs">
            <Text role="heading" variant="label" weight="bold">
              {t('rewards.inventory.locked')}
            </Text>
            <ItemGrid>{lockedItems.map(renderTile)}</ItemGrid>
          </Column>
        )}
      </ScrollView>
      <Column style={styles.footer}>
        {isOwned(selectedItem) ? (
          <EquipButton item={selectedItem} />
        ) : (
          <Button
            tone="soft"
            icon={Gift}
            label={t('rewards.inventory.findInBoxes')}
            onPress={() => navigation.navigate('Rewards', undefined, { pop: true })}
          />
        )}
      </Column>
    </>
  );
}

export function InventoryScreen({ route }: ScreenProps<'Inventory'>): ReactElement {
  const { t } = useTranslation();
  const query = useRewards();
  const itemId = route.params?.itemId;

  return (
    <Screen title={t('rewards.inventory.title')}>
      <QueryView query={query} skeleton={<InventorySkeleton />}>
        {({ ownedItemIds }) => (
          <InventoryContent ownedItemIds={ownedItemIds} initialItem={itemId && getItem(itemId)} />
        )}
      </QueryView>
    </Screen>
  );
}
