import { useState, type ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import Paperclip from 'lucide-react-native/icons/paperclip';

import { REPORT_REASONS, safetyRoutes, type ReportReason, type UserSummary } from '@diwan/contract';

import { callApi } from '../../../api';
import { LinkRow, ListRow, Section, Text, useAsyncAction } from '../../../components';
import { formatNumber, useTranslation } from '../../../locale';
import { useTheme } from '../../../theme';
import { REASON_ICONS } from '../reasonIcons';
import type { SafetyRoutes } from '../routes';
import { AttachmentPicker } from './AttachmentPicker';

type ReportFormProps = SafetyRoutes['Report'] & {
  onSent: (receipt: { author: UserSummary | null }) => void;
};

/** A tap on a reason sends the report. */
export function ReportForm({ attachments = [], onSent, ...target }: ReportFormProps): ReactElement {
  const { t } = useTranslation();
  const { color } = useTheme();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const [selectedIds, setSelectedIds] = useState<string[]>([]);
  const [chosenReason, setChosenReason] = useState<ReportReason>();

  const [sendReport, isSending] = useAsyncAction(async (reason: ReportReason) => {
    setChosenReason(reason);
    const selectedMessages = attachments.filter(({ id }) => selectedIds.includes(id));
    const body = { ...target, reason, attachments: selectedMessages };
    onSent(await callApi(safetyRoutes.createReport, { body }));
  });

  if (isPickerOpen)
    return (
      <AttachmentPicker
        messages={attachments}
        selectedIds={selectedIds}
        onChange={setSelectedIds}
        onDone={() => setIsPickerOpen(false)}
      />
    );

  return (
    <>
      <Text color="textMuted">{t('safety.report.intro')}</Text>
      {attachments.length > 0 && (
        <Section>
          <LinkRow
            icon={Paperclip}
            label={t('safety.report.attach')}
            value={formatNumber(selectedIds.length)}
            onPress={() => setIsPickerOpen(true)}
          />
        </Section>
      )}
      <Section>
        {REPORT_REASONS.map(reason => (
          <ListRow
            key={reason}
            icon={REASON_ICONS[reason]}
            label={t(`safety.reasons.${reason}`)}
            description={t(`safety.reasonHints.${reason}`)}
            disabled={isSending}
            onPress={() => sendReport(reason)}
            trailing={
              isSending &&
              reason === chosenReason && (
                <ActivityIndicator aria-label={t('common.loading')} color={color.accent} />
              )
            }
          />
        ))}
      </Section>
    </>
  );
}
