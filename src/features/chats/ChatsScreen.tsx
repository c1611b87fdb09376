import type { ReactElement } from 'react';

import { Screen } from '../../components';
import { useTranslation } from '../../locale';

export function ChatsScreen(): ReactElement {
  const { t } = useTranslation();
  return <Screen isTab title={t('common.tabs.ChatsTab')} />;
}
