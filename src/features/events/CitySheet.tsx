import { useState, type ReactElement } from 'react';
import { FlatList, View } from 'react-native';

import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import SearchX from 'lucide-react-native/icons/search-x';

import { buildSearchKey } from '@diwan/contract';

import {
  BottomSheet,
  EmptyState,
  ListRow,
  SearchField,
  Text,
  type SheetProps,
} from '../../components';
import { useTranslation } from '../../locale';
import { CITIES, type City } from './cities';
import { useStyles } from './events.styles';

interface CitySheetProps extends SheetProps {
  onSelect: (city: City) => void;
  /** Adds a first row for the device's location. */
  onUseLocation?: () => void;
}

function CityList({ onSelect, onUseLocation, onClose }: CitySheetProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const [searchText, setSearchText] = useState('');
  const searchKey = buildSearchKey(searchText);
  // A city's id is its English name.
  const cities = CITIES.filter(({ id }) =>
    [id, buildSearchKey(t(`events.cities.${id}`))].some(key => key.includes(searchKey)),
  );

  const locationRow = onUseLocation && (
    <ListRow
      icon={LocateFixed}
      label={t('nearby.useLocation')}
      isFlush
      onPress={() => {
        onClose();
        onUseLocation();
      }}
    />
  );

  return (
    <>
      <SearchField
        label={t('events.city.search')}
        value={searchText}
        onChangeText={setSearchText}
      />
      <FlatList
        data={cities}
        keyboardShouldPersistTaps="handled"
        ListHeaderComponent={locationRow}
        ListEmptyComponent={<EmptyState icon={SearchX} title={t('events.city.empty')} />}
        renderItem={({ item: city, index }) => (
          <View>
            {city.group !== cities[index - 1]?.group && (
              <Text
                role="heading"
                variant="label"
                weight="bold"
                color="accent"
                style={styles.cityGroup}
              >
                {t(
                  city.group === 'diaspora'
                    ? 'events.city.diaspora'
                    : `common.regions.${city.group}`,
                )}
              </Text>
            )}
            <ListRow
              label={t(`events.cities.${city.id}`)}
              isFlush
              onPress={() => {
                onClose();
                onSelect(city);
              }}
            />
          </View>
        )}
      />
    </>
  );
}

export function CitySheet(props: CitySheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <BottomSheet
      isOpen={props.isOpen}
      onClose={props.onClose}
      title={t('events.city.choose')}
      isTall
    >
      <CityList {...props} />
    </BottomSheet>
  );
}
