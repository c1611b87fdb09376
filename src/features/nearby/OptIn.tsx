import type { ReactElement } from 'react';
import { View } from 'react-native';

import Eye from 'lucide-react-native/icons/eye';
import Grid from 'lucide-react-native/icons/grid-3x3';
import MapPin from 'lucide-react-native/icons/map-pin';
import Timer from 'lucide-react-native/icons/timer';

import { LOCATION_LIFETIME_DAYS } from '@diwan/contract';

import { Button, Column, Icon, Row, Screen, Text, useAsyncAction } from '../../components';
import { useTranslation } from '../../locale';
import { LocationExplainer } from './LocationExplainer';
import { useStyles } from './nearby.styles';
import { showLocation } from './ownLocation';
import { Radar } from './Radar';
import { usePositionRequest } from './usePositionRequest';

const FACTS = [
  { name: 'stored', icon: Grid },
  { name: 'audience', icon: Eye },
  { name: 'deletion', icon: Timer },
] as const;

export function OptIn({ onChooseRegion }: { onChooseRegion: () => void }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { isDenied, requestPermission } = usePositionRequest();
  const [optIn, isOptingIn] = useAsyncAction(async () => {
    if (await requestPermission()) await showLocation();
  });

  if (isDenied) {
    return (
      <Screen title={t('nearby.title')} isScrollable>
        <LocationExplainer
          message={t('nearby.denied.message')}
          manualLabel={t('nearby.browseByRegion')}
          onChooseManually={onChooseRegion}
        />
      </Screen>
    );
  }

  // The buttons follow the facts instead of staying in a footer, so that consent comes after them.
  return (
    <Screen title={t('nearby.title')} isScrollable>
      <Radar />
      <Column gap="md">
        {FACTS.map(({ name, icon }) => (
          <Row key={name} gap="sm" align="flex-start">
            <View style={styles.factIcon}>
              <Icon icon={icon} size={20} color="accent" />
            </View>
            <Column isFlexible>
              <Text weight="bold">{t(`nearby.optIn.${name}.title`)}</Text>
              <Text variant="label" color="textMuted">
                {t(`nearby.optIn.${name}.message`, { days: LOCATION_LIFETIME_DAYS })}
              </Text>
            </Column>
          </Row>
        ))}
      </Column>
      <Column gap="xxs">
        <Button
          label={t('nearby.optIn.confirm')}
          icon={MapPin}
          isLoading={isOptingIn}
          onPress={optIn}
        />
        {/* The region list says "You stay hidden", which a pending opt-in would make false. */}
        <Button
          label={t('nearby.browseByRegion')}
          tone="link"
          disabled={isOptingIn}
          onPress={onChooseRegion}
        />
      </Column>
    </Screen>
  );
}
