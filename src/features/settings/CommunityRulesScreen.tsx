import { useState, type ReactElement } from 'react';

import Flag from 'lucide-react-native/icons/flag';
import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import MegaphoneOff from 'lucide-react-native/icons/megaphone-off';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import VenetianMask from 'lucide-react-native/icons/venetian-mask';

import { Column, Note, Screen, SegmentedControl, Text } from '../../components';
import { useTranslation } from '../../locale';
import type { ScreenProps } from '../../navigation/AppFeature';
import { PrivacyNotice } from './PrivacyNotice';
import type { PolicyPage } from './routes';

const PAGES: PolicyPage[] = ['rules', 'privacyNotice'];
const RULES = [
  { key: 'respect', icon: HeartHandshake },
  { key: 'privacy', icon: VenetianMask },
  { key: 'harm', icon: ShieldAlert },
  { key: 'spam', icon: MegaphoneOff },
  { key: 'review', icon: Flag },
] as const;

function CommunityRules(): ReactElement {
  const { t } = useTranslation();
  return (
    <>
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
    </>
  );
}

export function CommunityRulesScreen({ route }: ScreenProps<'CommunityRules'>): ReactElement {
  const { t } = useTranslation();
  const [page, setPage] = useState(route.params?.page ?? 'rules');
  return (
    <Screen title={t(`settings.${page}.title`)} isScrollable>
      <SegmentedControl
        options={PAGES.map(value => ({ value, label: t(`settings.${value}.tab`) }))}
        value={page}
        onChange={setPage}
      />
      {page === 'rules' ? <CommunityRules /> : <PrivacyNotice />}
    </Screen>
  );
}
