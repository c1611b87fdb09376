import { useState, type ReactElement } from 'react';

import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import EyeOff from 'lucide-react-native/icons/eye-off';
import MessageCircleX from 'lucide-react-native/icons/message-circle-x';
import Trash from 'lucide-react-native/icons/trash-2';
import UserRoundX from 'lucide-react-native/icons/user-round-x';

import { safetyRoutes } from '@diwan/contract';

import { callApi, clearAccountFromDevice } from '../../api';
import {
  Button,
  Illustration,
  Screen,
  Section,
  showToast,
  SwitchRow,
  useAsyncAction,
  useConfirm,
} from '../../components';
import { useTranslation } from '../../locale';
import { useAccount } from '../../store';
import { InfoRow } from './InfoRow';

const CONSEQUENCES = [
  { key: 'hiding', icon: EyeOff },
  { key: 'erasure', icon: Trash },
  { key: 'address', icon: CalendarClock },
] as const;

export function DeleteAccountScreen(): ReactElement {
  const { t } = useTranslation();
  const account = useAccount();
  const confirm = useConfirm();
  const [erasesMessages, setErasesMessages] = useState(false);

  const [deleteAccount, isDeleting] = useAsyncAction(async () => {
    const isConfirmed = await confirm({
      icon: Trash,
      title: t('settings.deletion.confirmTitle'),
      // Repeats the switch, which a small phone shows only after scrolling.
      message: t(
        erasesMessages ? 'settings.deletion.confirmErasing' : 'settings.deletion.confirmKeeping',
      ),
      confirmLabel: t('settings.deletion.confirm'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await callApi(safetyRoutes.deleteAccount, { body: { erasesMessages } });
    await clearAccountFromDevice(account.id);
    showToast(t('settings.deletion.done'));
  });

  return (
    <Screen
      title={t('settings.deletion.title')}
      isScrollable
      footer={
        <Button
          tone="danger"
          label={t('settings.deletion.start')}
          isLoading={isDeleting}
          onPress={deleteAccount}
        />
      }
    >
      <Illustration icon={UserRoundX} size={104} />
      <Section>
        {CONSEQUENCES.map(({ key, icon }) => (
          <InfoRow
            key={key}
            icon={icon}
            title={t(`settings.deletion.${key}.title`)}
            message={t(`settings.deletion.${key}.message`)}
          />
        ))}
      </Section>
      <Section>
        <SwitchRow
          icon={MessageCircleX}
          label={t('settings.deletion.eraseMessages')}
          description={t('settings.deletion.eraseMessagesHint')}
          isOn={erasesMessages}
          onChange={setErasesMessages}
        />
      </Section>
    </Screen>
  );
}
