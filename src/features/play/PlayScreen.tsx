import type { ReactElement } from 'react';

import { Screen } from '../../components';
import { useTranslation } from '../../locale';

export function PlayScreen(): ReactElement {
  const { t } = useTranslation();
  return <Screen isTab title={t('common.tabs.PlayTab')} />;
}
