import type { ReactElement, Ref } from 'react';
import { Keyboard, type TextInput } from 'react-native';

import Building from 'lucide-react-native/icons/building';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';

import { parseCoordinates } from '@diwan/contract';

import {
  Button,
  Column,
  Row,
  TextField,
  useAsyncAction,
  useConfirm,
  usePermission,
  useSheet,
} from '../../../components';
import { useTranslation } from '../../../locale';
import { readPosition } from '../../nearby';
import { findSurroundingCity } from '../cities';
import { CitySheet } from '../CitySheet';
import { useStyles } from '../events.styles';
import { formatCoordinates, type FieldProps } from './eventFormSchema';

export function CoordinatesField({
  value,
  error,
  onChange,
  ref,
}: FieldProps & { ref: Ref<TextInput> }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const confirm = useConfirm();
  const requestPermission = usePermission();
  const citySheet = useSheet();
  const coordinates = parseCoordinates(value);
  const city = coordinates && findSurroundingCity(coordinates);

  const [fillInPosition, isLocating] = useAsyncAction(async () => {
    Keyboard.dismiss();
    const isConfirmed = await confirm({
      icon: LocateFixed,
      title: t('events.form.publicPosition.title'),
      message: t('events.form.publicPosition.message'),
      confirmLabel: t('events.form.publicPosition.confirm'),
    });
    if (!isConfirmed || !(await requestPermission('location'))) return;
    onChange(formatCoordinates(await readPosition()));
  });

  return (
    <Column gap="xs">
      <TextField
        ref={ref}
        label={t('events.form.coordinates')}
        placeholder={'\u206636.1911, 44.0092\u2069'}
        value={value}
        onChangeText={onChange}
        autoCapitalize="none"
        autoCorrect={false}
        error={error}
        hint={
          city
            ? t('events.form.nearCity', { city: t(`events.cities.${city.id}`) })
            : t('events.form.coordinatesHint')
        }
      />
      <Row gap="xs" style={styles.pills}>
        <Button
          label={t('events.form.myPosition')}
          icon={LocateFixed}
          tone="soft"
          size="small"
          isLoading={isLocating}
          onPress={fillInPosition}
        />
        <Button
          label={t('events.city.choose')}
          icon={Building}
          tone="soft"
          size="small"
          onPress={() => citySheet.open()}
        />
      </Row>
      <CitySheet
        {...citySheet.props}
        onSelect={selectedCity => onChange(formatCoordinates(selectedCity.coordinates))}
      />
    </Column>
  );
}
