import { useEffect, useState, type ReactElement } from 'react';
import { Linking, View, type StyleProp, type ViewStyle } from 'react-native';

import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ExternalLink from 'lucide-react-native/icons/external-link';
import Megaphone from 'lucide-react-native/icons/megaphone';

import { shopRoutes } from '@diwan/contract';

import { useApiQuery } from '../../api';
import { Column, Icon, Pressable, Row, Scene, showErrorToast, Text } from '../../components';
import { useTranslation } from '../../locale';
import { getPlatform } from '../../platform';
import type { Ad, AdPlacement } from '../../platform/adSlot';
import { useStyles } from './AdCard.styles';

const PROMOTIONS = {
  rooms: { scene: 'teahouse', routeName: 'CreateRoom' },
  events: { scene: 'newroz', routeName: 'Events' },
  quiz: { scene: 'citadel', routeName: 'Quiz' },
} as const;

interface AdCardProps {
  placement: AdPlacement;
  style?: StyleProp<ViewStyle>;
}

function useAd(placement: AdPlacement): Ad | null {
  const [ad, setAd] = useState<Ad | null>(null);
  useEffect(() => {
    getPlatform()
      .adSlot.load(placement)
      .then(setAd, () => setAd(null));
  }, [placement]);
  return ad;
}

function LoadedAdCard({ placement, style }: AdCardProps): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const ad = useAd(placement);
  if (!ad) return null;

  const isExternal = ad.kind === 'external';
  const { advertiser, title, body } = isExternal
    ? ad
    : {
        advertiser: t('common.appName'),
        title: t(`shop.ad.promotions.${ad.promotionId}.title`),
        body: t(`shop.ad.promotions.${ad.promotionId}.body`),
      };

  return (
    <Pressable
      role="link"
      label={`${t('shop.ad.label')}, ${advertiser}, ${title}`}
      accessibilityHint={body}
      onPress={() =>
        isExternal
          ? Linking.openURL(ad.url).catch(showErrorToast)
          : navigation.navigate(PROMOTIONS[ad.promotionId].routeName)
      }
      style={[styles.card, styles[placement], style]}
    >
      <View style={styles.picture}>
        {isExternal ? (
          <Icon icon={Megaphone} size={28} color="accent" />
        ) : (
          <Scene name={PROMOTIONS[ad.promotionId].scene} />
        )}
      </View>
      <Column isFlexible>
        <Row gap="xs">
          <Text variant="caption" weight="bold" style={styles.adLabel}>
            {t('shop.ad.label')}
          </Text>
          <Text variant="caption" color="textMuted" numberOfLines={1} style={styles.advertiser}>
            {advertiser}
          </Text>
        </Row>
        <Text weight="bold">{title}</Text>
        <Text variant="label" color="textMuted">
          {body}
        </Text>
      </Column>
      <Icon
        icon={isExternal ? ExternalLink : ChevronRight}
        size={20}
        color="textMuted"
        isDirectional
      />
    </Pressable>
  );
}

/** A labelled ad. It loads none until it is known that the member has not bought ad removal. */
export function AdCard(props: AdCardProps): ReactElement | null {
  const { data } = useApiQuery(shopRoutes.listPurchases, {}, { revalidateIfStale: false });
  return data && !data.productIds.includes('remove_ads') ? <LoadedAdCard {...props} /> : null;
}
