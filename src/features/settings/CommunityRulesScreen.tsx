import type { ReactElement } from 'react';

import Flag from 'lucide-react-native/icons/flag';
import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import MegaphoneOff from 'lucide-react-native/icons/megaphone-off';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import VenetianMask from 'lucide-react-native/icons/venetian-mask';

import { Column, Note, Screen, Text } from '../../components';
import { useTranslation } from '../../locale';

const RULES = [
  { key: 'respect', icon: HeartHandshake },
  { key: 'privacy', icon: VenetianMask },
  { key: 'harm', icon: ShieldAlert },
  { key: 'spam', icon: MegaphoneOff },
  { key: 'review', icon: Flag },
] as const;

export function CommunityRulesScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t('settings.rules.title')} isScrollable>
      <Text color="textMuted">{t('settings.rules.intro')}</Text>
      <Column gap="sm">
        {RULES.map(({ key, icon }) => (
          <Note
            key={key}
            icon={icon}
            title={t(`settings.rules.${key}.title`)}
            message={t(`settings.rules.${key}.message`)}
          />
        ))}
      </Column>
    </Screen>
  );
}
