import type { ReactElement } from 'react';

import { useNavigation } from '@react-navigation/native';

import { getItem, type ItemId } from '@diwan/contract';

import { Button, Column, Row, Text } from '../../components';
import { useTranslation } from '../../locale';
import { ItemGrid, ItemTile } from './ItemTile';
import { useStyles } from './RewardsScreen.styles';

const TILE_COUNT = 3;
const SHOWCASE_ITEM_IDS: ItemId[] = ['simurgh', 'pomegranate', 'oak'];

/** The newest items, filled up with some that the member can still win. */
export function InventoryStrip({ ownedItemIds }: { ownedItemIds: ItemId[] }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const itemIds = [...new Set([...ownedItemIds, ...SHOWCASE_ITEM_IDS])].slice(0, TILE_COUNT);

  return (
    <Column>
      <Row justify="space-between">
        <Text role="heading" variant="subheading">
          {t('rewards.inventory.title')}
        </Text>
        <Button
          tone="link"
          size="small"
          label={t('rewards.inventory.seeAll')}
          onPress={() => navigation.navigate('Inventory')}
          style={styles.seeAllButton}
        />
      </Row>
      <ItemGrid>
        {itemIds.map(itemId => (
          <ItemTile
            key={itemId}
            item={getItem(itemId)}
            isLocked={!ownedItemIds.includes(itemId)}
            onPress={() => navigation.navigate('Inventory', { itemId })}
          />
        ))}
      </ItemGrid>
    </Column>
  );
}
