import type { ReactElement } from 'react';

import MapPinOff from 'lucide-react-native/icons/map-pin-off';

import { Button, Column, EmptyState } from '../../components';
import { useTranslation } from '../../locale';
import { getPlatform } from '../../platform';

interface LocationExplainerProps {
  message: string;
  manualLabel: string;
  onChooseManually: () => void;
}

/** Follows a refused location permission. */
export function LocationExplainer({
  message,
  manualLabel,
  onChooseManually,
}: LocationExplainerProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Column>
      <EmptyState icon={MapPinOff} title={t('nearby.denied.title')} message={message} />
      <Column gap="xs">
        <Button label={manualLabel} onPress={onChooseManually} />
        <Button
          label={t('common.openSystemSettings')}
          tone="secondary"
          onPress={() => getPlatform().permissions.openSettings()}
        />
      </Column>
    </Column>
  );
}
