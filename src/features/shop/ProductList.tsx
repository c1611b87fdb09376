import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';

import { getItem, PRODUCT_ITEM_IDS, type ProductId } from '@diwan/contract';

import { Button, Column, Pill, Scene, Text } from '../../components';
import { useTranslation } from '../../locale';
import type { StoreProduct } from '../../platform/store';
import { ItemGrid, ItemTile } from '../rewards';
import { useStyles } from './ShopScreen.styles';

interface ProductListProps {
  products: StoreProduct[];
  isOwned: (productId: ProductId) => boolean;
  /** The product whose purchase is in progress. */
  activeProductId: ProductId | undefined;
  isDisabled: boolean;
  onBuy: (productId: ProductId) => void;
}

export function ProductList({
  products,
  isOwned,
  activeProductId,
  isDisabled,
  onBuy,
}: ProductListProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const adRemoval = products.find(product => product.id === 'remove_ads');

  const renderOffer = ({ id, price }: StoreProduct, name: string): ReactElement =>
    isOwned(id) ? (
      <Pill icon={Check} label={t('shop.owned')} style={styles.ownedLabel} />
    ) : (
      <Button
        size="small"
        label={price}
        aria-label={t('shop.buy', { name, price })}
        isLoading={id === activeProductId}
        disabled={isDisabled && id !== activeProductId}
        onPress={() => onBuy(id)}
      />
    );

  return (
    <>
      {adRemoval && (
        <Column
          gap="md"
          padding="md"
          justify="space-between"
          align="flex-start"
          style={styles.hero}
        >
          <Scene name="newroz" />
          <View style={styles.heroScrim} />
          <Column gap="xxs">
            <Text role="heading" variant="title" color="onArt">
              {t('shop.removeAds.title')}
            </Text>
            <Text variant="label" color="onArt">
              {t('shop.removeAds.description')}
            </Text>
          </Column>
          {renderOffer(adRemoval, t('shop.removeAds.title'))}
        </Column>
      )}
      <Column gap="xs">
        <Text role="heading" variant="subheading">
          {t('shop.cosmetics')}
        </Text>
        <ItemGrid columnCount={2}>
          {products.flatMap(product => {
            const itemId = PRODUCT_ITEM_IDS[product.id];
            return itemId ? (
              <ItemTile
                key={itemId}
                item={getItem(itemId)}
                onPress={() => navigation.navigate('Inventory', { itemId })}
                footer={renderOffer(product, t(`items.${itemId}`))}
              />
            ) : (
              []
            );
          })}
        </ItemGrid>
      </Column>
    </>
  );
}
