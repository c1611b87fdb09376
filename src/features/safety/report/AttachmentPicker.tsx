import type { ReactElement } from 'react';

import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import LockOpen from 'lucide-react-native/icons/lock-open';

import { MAX_REPORT_ATTACHMENTS } from '@diwan/contract';

import { Button, Icon, ListRow, Note, Section } from '../../../components';
import { formatDayAndTime, useTranslation } from '../../../locale';
import type { AttachableMessage } from '../routes';

interface AttachmentPickerProps {
  messages: AttachableMessage[];
  selectedIds: string[];
  onChange: (selectedIds: string[]) => void;
  onDone: () => void;
}

export function AttachmentPicker({
  messages,
  selectedIds,
  onChange,
  onDone,
}: AttachmentPickerProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <Note
        icon={LockOpen}
        message={t('safety.report.attachHint', { max: MAX_REPORT_ATTACHMENTS })}
      />
      <Section>
        {messages.map(({ id, text, sentAt }) => {
          const isSelected = selectedIds.includes(id);
          return (
            <ListRow
              key={id}
              role="checkbox"
              aria-checked={isSelected}
              label={text}
              description={formatDayAndTime(sentAt)}
              disabled={!isSelected && selectedIds.length >= MAX_REPORT_ATTACHMENTS}
              onPress={() =>
                onChange(
                  isSelected ? selectedIds.filter(otherId => otherId !== id) : [...selectedIds, id],
                )
              }
              trailing={
                <Icon
                  icon={isSelected ? CircleCheck : Circle}
                  color={isSelected ? 'accent' : 'textMuted'}
                />
              }
            />
          );
        })}
      </Section>
      <Button label={t('common.continue')} onPress={onDone} />
    </>
  );
}
