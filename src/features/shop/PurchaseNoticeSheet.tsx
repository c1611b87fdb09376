import type { ReactElement } from 'react';

import type { LucideIcon } from 'lucide-react-native';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Hourglass from 'lucide-react-native/icons/hourglass';
import PackageCheck from 'lucide-react-native/icons/package-check';
import PackageOpen from 'lucide-react-native/icons/package-open';
import PartyPopper from 'lucide-react-native/icons/party-popper';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Undo2 from 'lucide-react-native/icons/undo-2';

import { BottomSheet, EmptyState, type SheetProps } from '../../components';
import { useTranslation } from '../../locale';
import type { PurchaseNotice } from './purchases';

const NOTICE_ICONS: Record<PurchaseNotice, LucideIcon> = {
  purchased: PartyPopper,
  pending: Hourglass,
  cancelled: Undo2,
  failed: TriangleAlert,
  undelivered: CloudOff,
  restored: PackageCheck,
  nothingToRestore: PackageOpen,
};

export function PurchaseNoticeSheet({
  notice,
  ...props
}: SheetProps & { notice: PurchaseNotice }): ReactElement {
  const { t } = useTranslation();
  const title = t(`shop.notices.${notice}.title`);
  return (
    <BottomSheet {...props} label={title}>
      <EmptyState
        icon={NOTICE_ICONS[notice]}
        title={title}
        message={t(`shop.notices.${notice}.message`)}
        action={{
          label: t('common.done'),
          onPress: props.onClose,
          style: { alignSelf: 'stretch' },
        }}
      />
    </BottomSheet>
  );
}
