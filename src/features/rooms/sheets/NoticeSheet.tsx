import { useState, type ReactElement } from 'react';

import Pin from 'lucide-react-native/icons/pin';

import { ROOM_NOTICE_MAX_LENGTH, roomCommands, roomNoticeSchema } from '@diwan/contract';

import { BottomSheet, Button, Column, TextField } from '../../../components';
import { translateFieldError, useTranslation } from '../../../locale';
import { runRoomCommand } from '../session/roomActions';
import { useSnapshot } from '../session/useSnapshot';
import { closeRoomSheet, useRoomSheet } from './roomSheetStore';

async function saveNotice(notice: string | null): Promise<void> {
  if (await runRoomCommand(roomCommands.setNotice, { notice })) closeRoomSheet();
}

function NoticeForm(): ReactElement {
  const { t } = useTranslation();
  const currentNotice = useSnapshot(({ details }) => details.notice);
  const [text, setText] = useState(currentNotice ?? '');
  const result = roomNoticeSchema.safeParse(text);
  const error =
    text.trim() === ''
      ? undefined
      : translateFieldError(result.error?.issues[0], { min: 1, max: ROOM_NOTICE_MAX_LENGTH });

  return (
    <>
      <TextField
        label={t('rooms.notice.label')}
        hint={t('rooms.notice.hint')}
        value={text}
        onChangeText={setText}
        error={error}
        characterLimit={ROOM_NOTICE_MAX_LENGTH}
        multiline
      />
      <Column gap="xs">
        <Button
          icon={Pin}
          label={t('rooms.notice.pin')}
          disabled={!result.success}
          onPress={() => saveNotice(text)}
        />
        {currentNotice !== null && (
          <Button
            tone="secondary"
            label={t('rooms.notice.unpin')}
            onPress={() => saveNotice(null)}
          />
        )}
      </Column>
    </>
  );
}

export function NoticeSheet(): ReactElement {
  const { t } = useTranslation();
  return (
    <BottomSheet {...useRoomSheet('notice')} title={t('rooms.menu.notice')}>
      <NoticeForm />
    </BottomSheet>
  );
}
