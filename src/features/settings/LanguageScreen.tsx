import type { ReactElement } from 'react';

import { LANGUAGES, type Language } from '@diwan/contract';

import { RadioRow, Screen, Section, Text, useConfirm } from '../../components';
import { LANGUAGE_NAMES, useTranslation } from '../../locale';
import { changeLanguage, requiresReload } from '../../store';
import { useIsInRoom } from '../rooms';

export function LanguageScreen(): ReactElement {
  const { t, i18n } = useTranslation();
  const confirm = useConfirm();
  const isInRoom = useIsInRoom();

  async function selectLanguage(language: Language): Promise<void> {
    if (isInRoom && requiresReload(language)) {
      const isConfirmed = await confirm({
        title: t('settings.restart.title'),
        message: t('settings.restart.message'),
        confirmLabel: t('settings.restart.confirm'),
      });
      if (!isConfirmed) return;
    }
    await changeLanguage(language);
  }

  return (
    <Screen title={t('settings.language')} isScrollable>
      <Section>
        {LANGUAGES.map(language => (
          <RadioRow
            key={language}
            label={LANGUAGE_NAMES[language]}
            isSelected={language === i18n.language}
            onPress={() => selectLanguage(language)}
          />
        ))}
      </Section>
      <Text variant="label" color="textMuted">
        {t('settings.languageHint')}
      </Text>
    </Screen>
  );
}
