import type { ReactElement } from 'react';

import CirclePause from 'lucide-react-native/icons/circle-pause';
import Headphones from 'lucide-react-native/icons/headphones';

import { BottomSheet, Button, Note, type SheetProps } from '../../components';
import { useTranslation } from '../../locale';
import { SheetNotice } from './SheetNotice';

export function SuspensionSheet(props: SheetProps): ReactElement {
  const { t } = useTranslation();
  const title = t('safety.suspension.title');
  return (
    <BottomSheet {...props} label={title}>
      <SheetNotice icon={CirclePause} title={title} message={t('safety.suspension.message')} />
      <Note icon={Headphones} message={t('safety.suspension.stillAllowed')} />
      <Button label={t('safety.suspension.acknowledge')} onPress={props.onClose} />
    </BottomSheet>
  );
}
