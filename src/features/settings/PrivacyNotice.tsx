import type { ReactElement } from 'react';

import AtSign from 'lucide-react-native/icons/at-sign';
import Flag from 'lucide-react-native/icons/flag';
import Gamepad from 'lucide-react-native/icons/gamepad-2';
import Images from 'lucide-react-native/icons/images';
import Lock from 'lucide-react-native/icons/lock';
import MapPin from 'lucide-react-native/icons/map-pin';
import Mic from 'lucide-react-native/icons/mic';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Trash from 'lucide-react-native/icons/trash-2';
import UsersRound from 'lucide-react-native/icons/users-round';

import { Note, Section, Text } from '../../components';
import { useTranslation } from '../../locale';
import { InfoRow } from './InfoRow';

/** docs/SAFETY.md maps each topic to its tables. A migration that stores something new changes both. */
const TOPICS = [
  { key: 'account', icon: AtSign },
  { key: 'profile', icon: UsersRound },
  { key: 'content', icon: Images },
  { key: 'chats', icon: Lock },
  { key: 'rooms', icon: Mic },
  { key: 'location', icon: MapPin },
  { key: 'games', icon: Gamepad },
  { key: 'reports', icon: Flag },
  { key: 'deletion', icon: Trash },
] as const;

export function PrivacyNotice(): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <Text color="textMuted">{t('settings.privacyNotice.intro')}</Text>
      <Note
        icon={ShieldCheck}
        title={t('settings.privacyNotice.notStored.title')}
        message={t('settings.privacyNotice.notStored.message')}
      />
      <Section>
        {TOPICS.map(({ key, icon }) => (
          <InfoRow
            key={key}
            icon={icon}
            title={t(`settings.privacyNotice.${key}.title`)}
            message={t(`settings.privacyNotice.${key}.message`)}
          />
        ))}
      </Section>
    </>
  );
}
