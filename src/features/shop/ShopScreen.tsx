import { useState, type ReactElement } from 'react';

import ShieldCheck from 'lucide-react-native/icons/shield-check';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import useSWR from 'swr';

import { PRODUCT_ITEM_IDS, shopRoutes, type ProductId } from '@diwan/contract';

import { useApiQuery, useIsOffline } from '../../api';
import {
  Button,
  Column,
  EmptyState,
  ErrorState,
  Note,
  QueryView,
  Screen,
  Skeleton,
  useAsyncAction,
  useSheet,
} from '../../components';
import { useTranslation } from '../../locale';
import type { ScreenProps } from '../../navigation/AppFeature';
import { getPlatform } from '../../platform';
import type { StoreProduct } from '../../platform/store';
import { useTheme } from '../../theme';
import { ItemGrid, useRewards } from '../rewards';
import { ProductList } from './ProductList';
import { PurchaseNoticeSheet } from './PurchaseNoticeSheet';
import { buyProduct, restorePurchases, type PurchaseNotice } from './purchases';

/** Offers nothing before it knows what the member owns, so that nothing is bought twice. */
function Catalog({ products }: { products: StoreProduct[] }): ReactElement {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const purchasesQuery = useApiQuery(shopRoutes.listPurchases, {});
  const rewardsQuery = useRewards();
  const noticeSheet = useSheet<PurchaseNotice>();
  const [lastProductId, setLastProductId] = useState<ProductId>();

  const [buy, isBuying] = useAsyncAction(async (productId: ProductId) => {
    setLastProductId(productId);
    noticeSheet.open(await buyProduct(productId));
  });
  const [restore, isRestoring] = useAsyncAction(async () =>
    noticeSheet.open(await restorePurchases()),
  );

  const purchasedIds = purchasesQuery.data?.productIds;
  const ownedItemIds = rewardsQuery.data?.ownedItemIds;
  if (!purchasedIds || !ownedItemIds) {
    const error = purchasesQuery.error ?? rewardsQuery.error;
    const refetchOwnership = (): unknown =>
      Promise.all([purchasesQuery.mutate(), rewardsQuery.mutate()]);
    return error ? <ErrorState error={error} onRetry={refetchOwnership} /> : <ShopSkeleton />;
  }

  const isOwned = (productId: ProductId): boolean =>
    purchasedIds.includes(productId) ||
    ownedItemIds.some(itemId => itemId === PRODUCT_ITEM_IDS[productId]);

  return (
    <>
      <ProductList
        products={products}
        isOwned={isOwned}
        activeProductId={isBuying ? lastProductId : undefined}
        isDisabled={isOffline || isBuying || isRestoring}
        onBuy={buy}
      />
      <Note icon={ShieldCheck} message={t('shop.policy')} />
      <Button
        tone="secondary"
        label={t('shop.restore')}
        disabled={isOffline || isBuying}
        isLoading={isRestoring}
        onPress={restore}
      />
      {noticeSheet.subject && (
        <PurchaseNoticeSheet notice={noticeSheet.subject} {...noticeSheet.props} />
      )}
    </>
  );
}

function ShopSkeleton(): ReactElement {
  const { t } = useTranslation();
  const { radius } = useTheme();
  return (
    <Column role="progressbar" aria-label={t('common.loading')} gap="lg">
      <Skeleton height={190} radius={radius.card} />
      <ItemGrid columnCount={2}>
        <Skeleton height={190} radius={radius.card} />
        <Skeleton height={190} radius={radius.card} />
      </ItemGrid>
    </Column>
  );
}

export function ShopScreen({ navigation }: ScreenProps<'Shop'>): ReactElement {
  const { t } = useTranslation();

  const productsQuery = useSWR('storeProducts', () => getPlatform().store.products());

  return (
    <Screen title={t('shop.title')} isScrollable>
      <QueryView query={productsQuery} skeleton={<ShopSkeleton />}>
        {products =>
          products.length > 0 ? (
            <Catalog products={products} />
          ) : (
            <EmptyState
              icon={ShoppingBag}
              title={t('shop.empty.title')}
              message={t('shop.empty.message')}
              action={{ label: t('rewards.title'), onPress: () => navigation.popTo('Rewards') }}
            />
          )
        }
      </QueryView>
    </Screen>
  );
}
