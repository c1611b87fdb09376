import type { ReactElement } from 'react';

import type { Region } from '@diwan/contract';

import { Column, RegionGrid, Text } from '../../components';
import { useTranslation } from '../../locale';

interface RegionPickerProps {
  value: Region | undefined;
  isInvalid: boolean;
  onChange: (region: Region) => void;
}

export function RegionPicker({ value, isInvalid, onChange }: RegionPickerProps): ReactElement {
  const { t } = useTranslation();

  return (
    <Column gap="xs">
      <Text variant="label" weight="bold">
        {t('auth.region')}
      </Text>
      <RegionGrid label={t('auth.region')} value={value} onChange={onChange} />
      {isInvalid && (
        <Text role="alert" variant="label" color="danger">
          {t('auth.regionRequired')}
        </Text>
      )}
    </Column>
  );
}
