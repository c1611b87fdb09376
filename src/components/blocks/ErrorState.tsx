import type { ReactElement } from 'react';

import CloudOff from 'lucide-react-native/icons/cloud-off';
import EyeOff from 'lucide-react-native/icons/eye-off';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import { hasErrorCode } from '../../api';
import { translateError, useTranslation } from '../../locale';
import { EmptyState } from './EmptyState';

export function ErrorState({
  error,
  onRetry,
}: {
  error: unknown;
  onRetry: () => unknown;
}): ReactElement {
  const { t } = useTranslation();
  if (hasErrorCode(error, 'NOT_FOUND', 'FORBIDDEN')) {
    return (
      <EmptyState icon={EyeOff} title={t('common.unavailable')} message={translateError(error)} />
    );
  }
  const isOffline = hasErrorCode(error, 'NETWORK');
  return (
    <EmptyState
      icon={isOffline ? CloudOff : TriangleAlert}
      title={t(isOffline ? 'common.noConnection' : 'common.loadFailed')}
      message={translateError(error)}
      action={{ label: t('common.retry'), onPress: () => onRetry() }}
    />
  );
}
