import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { useNavigation } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import Mail from 'lucide-react-native/icons/mail';

import { LANGUAGES } from '@diwan/contract';

import Logo from '../../../assets/logo.svg';
import { Button, Column, Pressable, Row, Scene, Screen, Text } from '../../components';
import { LANGUAGE_NAMES, useTranslation } from '../../locale';
import { changeLanguage } from '../../store';
import { addOpacity, DarkTheme, useTheme } from '../../theme';
import { PasskeySignInButton } from '../passkeys';
import { useStyles } from './WelcomeScreen.styles';

function LanguagePicker(): ReactElement {
  const { t, i18n } = useTranslation();
  const styles = useStyles();
  return (
    <Row role="radiogroup" aria-label={t('settings.language')} gap="xs" style={styles.languages}>
      {LANGUAGES.map(language => {
        const isSelected = language === i18n.language;
        return (
          <Pressable
            key={language}
            role="radio"
            aria-checked={isSelected}
            label={LANGUAGE_NAMES[language]}
            onPress={() => changeLanguage(language)}
            style={[styles.language, isSelected && styles.languageSelected]}
          >
            <Text
              variant="label"
              weight={isSelected ? 'bold' : 'medium'}
              color={isSelected ? 'accent' : 'onArt'}
              align="center"
            >
              {LANGUAGE_NAMES[language]}
            </Text>
          </Pressable>
        );
      })}
    </Row>
  );
}

function Welcome(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const { background } = useTheme().color;

  return (
    <Screen backdrop={<Scene name="sunrise" />}>
      <ScrollView contentContainerStyle={styles.content}>
        <View style={styles.brand}>
          <Logo width={76} height={76} />
          <Text role="heading" variant="display" color="onArt" align="center">
            {t('common.appName')}
          </Text>
          <Text color="onArt" align="center">
            {t('auth.tagline')}
          </Text>
        </View>
        <Column gap="lg" style={styles.controls}>
          <LinearGradient
            colors={[addOpacity(background, 0), addOpacity(background, 0.9), background]}
            locations={[0, 0.3, 1]}
            style={StyleSheet.absoluteFill}
          />
          <LanguagePicker />
          <Column gap="xs">
            <Button
              label={t('auth.continueWithEmail')}
              icon={Mail}
              onPress={() => navigation.navigate('Email')}
            />
            <PasskeySignInButton />
            <Pressable
              role="link"
              label={t('settings.rules.title')}
              onPress={() => navigation.navigate('CommunityRules')}
              style={styles.rulesLink}
            >
              <Text variant="caption" color="textMuted" align="center">
                {t('auth.rulesNotice')}
              </Text>
              <Text variant="caption" align="center" style={styles.underline}>
                {t('settings.rules.title')}
              </Text>
            </Pressable>
          </Column>
        </Column>
      </ScrollView>
    </Screen>
  );
}

export function WelcomeScreen(): ReactElement {
  return (
    <DarkTheme>
      <Welcome />
    </DarkTheme>
  );
}
