import type { ReactElement } from 'react';

import Ban from 'lucide-react-native/icons/ban';
import ShieldCheck from 'lucide-react-native/icons/shield-check';

import type { UserSummary } from '@diwan/contract';

import { Button, Column } from '../../../components';
import { useTranslation } from '../../../locale';
import { SheetNotice } from '../SheetNotice';

interface ReportReceiptProps {
  author: UserSummary | null;
  onBlock: (author: UserSummary) => void;
  onClose: () => void;
}

export function ReportReceipt({ author, onBlock, onClose }: ReportReceiptProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <SheetNotice
        icon={ShieldCheck}
        title={t('safety.report.sentTitle')}
        message={t('safety.report.sentMessage')}
      />
      <Column gap="xs">
        <Button label={t('common.done')} onPress={onClose} />
        {author && (
          <Button
            icon={Ban}
            tone="secondary"
            label={t('safety.report.block', { name: author.displayName })}
            onPress={() => onBlock(author)}
          />
        )}
      </Column>
    </>
  );
}
