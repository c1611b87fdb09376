import type { ReactElement } from 'react';

import { roomCommands, roomSettingsSchema, type RoomSettings } from '@diwan/contract';

import { useTranslation } from '../../../locale';
import type { ScreenProps } from '../../../navigation/AppFeature';
import { DarkTheme } from '../../../theme';
import { sendRoomCommand } from '../session/roomActions';
import { useSnapshot } from '../session/useSnapshot';
import { RoomForm } from './RoomForm';

export function EditRoomScreen({ navigation }: ScreenProps<'EditRoom'>): ReactElement {
  const { t } = useTranslation();
  const details = useSnapshot(snapshot => snapshot.details);

  async function saveSettings(changes: RoomSettings): Promise<void> {
    await sendRoomCommand(roomCommands.updateSettings, { changes });
    navigation.goBack();
  }

  return (
    <DarkTheme>
      <RoomForm
        title={t('rooms.menu.edit')}
        submitLabel={t('common.save')}
        initialSettings={roomSettingsSchema.parse(details)}
        onSubmit={saveSettings}
      />
    </DarkTheme>
  );
}
