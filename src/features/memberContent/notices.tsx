import type { ReactElement } from 'react';

import EyeOff from 'lucide-react-native/icons/eye-off';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';

import { Column, Note, Pill, Row } from '../../components';
import { useTranslation } from '../../locale';
import { useOwnProfile } from '../../store';

export function useIsSuspended(): boolean {
  return useOwnProfile().status === 'suspended';
}

/** Takes the place of a composer. */
export function SuspensionNotice(): ReactElement {
  const { t } = useTranslation();
  return (
    <Column padding="md">
      <Note icon={ShieldAlert} message={t('common.errors.SUSPENDED')} />
    </Column>
  );
}

export function HiddenLabel(): ReactElement {
  const { t } = useTranslation();
  return (
    <Row>
      <Pill icon={EyeOff} tone="soft" label={t('posts.hidden')} />
    </Row>
  );
}
