import { useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';

import dayjs from 'dayjs';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';

import {
  BottomSheet,
  Button,
  Card,
  Column,
  LinkRow,
  Text,
  useAsyncAction,
  useSheet,
} from '../../../components';
import { formatDayAndTime, getLanguage, useTranslation } from '../../../locale';
import { getPlatform } from '../../../platform';
import { useTheme } from '../../../theme';
import { useStyles } from '../events.styles';
import type { FieldProps } from './eventFormSchema';

const DEFAULT_START_HOUR = 18;

function getDefaultStart(): Date {
  return dayjs().add(1, 'day').hour(DEFAULT_START_HOUR).startOf('hour').toDate();
}

function InlinePicker({
  initialValue,
  onConfirm,
}: {
  initialValue: Date;
  onConfirm: (value: Date) => void;
}): ReactElement {
  const { t } = useTranslation();
  const { isDark } = useTheme();
  const { datePicker } = getPlatform();
  const [value, setValue] = useState(initialValue);
  return (
    <>
      {datePicker.kind === 'inline' && (
        <datePicker.Picker
          label={t('events.form.dateAndTime')}
          value={value}
          language={getLanguage()}
          isDark={isDark}
          onChange={setValue}
        />
      )}
      <Button label={t('common.done')} onPress={() => onConfirm(value)} />
    </>
  );
}

export function StartTimeField({ value, error, onChange }: FieldProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const sheet = useSheet<Date>();

  function confirmStart(start: Date): void {
    sheet.props.onClose();
    onChange(dayjs(start).startOf('minute').toISOString());
  }

  const [openPicker] = useAsyncAction(async () => {
    const { datePicker } = getPlatform();
    const initialValue = value ? new Date(value) : getDefaultStart();
    Keyboard.dismiss();
    if (datePicker.kind === 'inline') return sheet.open(initialValue);
    const start = await datePicker.pickDateTime(initialValue);
    if (start) confirmStart(start);
  });

  return (
    <Column gap="xs">
      <Text variant="label" weight="bold">
        {t('events.form.start')}
      </Text>
      <Card style={error ? styles.invalidCard : undefined}>
        <LinkRow
          icon={CalendarClock}
          label={value ? formatDayAndTime(value) : t('events.form.chooseStart')}
          onPress={openPicker}
        />
      </Card>
      <Text
        role={error ? 'alert' : undefined}
        variant="label"
        color={error ? 'danger' : 'textMuted'}
      >
        {error ?? t('events.timeZone')}
      </Text>
      <BottomSheet {...sheet.props} title={t('events.form.start')}>
        {sheet.subject && <InlinePicker initialValue={sheet.subject} onConfirm={confirmStart} />}
      </BottomSheet>
    </Column>
  );
}
