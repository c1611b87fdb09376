import type { ReactElement } from 'react';
import { View } from 'react-native';

import { LinearGradient } from 'expo-linear-gradient';
import { ThemeProvider } from 'styled-components/native';

import { playTapHaptic, Pressable, Screen, Text } from '../../components';
import { useTranslation } from '../../locale';
import { updatePreferences } from '../../store';
import { createTheme, useTheme } from '../../theme';
import { THEME_KEYS } from './themeNames';
import { useStyles } from './ThemeScreen.styles';

function ThemePreview(): ReactElement {
  const styles = useStyles();
  const { gradient } = useTheme();
  return (
    <View style={styles.preview}>
      <LinearGradient
        colors={gradient}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 1 }}
        style={styles.banner}
      />
      <View style={styles.line} />
      <View style={styles.button} />
    </View>
  );
}

export function ThemeScreen(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const theme = useTheme();

  function selectTheme(themeIndex: number): void {
    playTapHaptic();
    void updatePreferences({ themeIndex });
  }

  return (
    <Screen title={t('settings.theme')} isScrollable>
      <View role="radiogroup" aria-label={t('settings.theme')} style={styles.grid}>
        {THEME_KEYS.map((key, index) => {
          const isSelected = index === theme.index;
          return (
            <Pressable
              key={key}
              role="radio"
              aria-checked={isSelected}
              label={t(`settings.themes.${key}`)}
              onPress={() => selectTheme(index)}
              style={styles.option}
            >
              <View style={[styles.ring, isSelected && styles.ringSelected]}>
                <ThemeProvider theme={createTheme(index, theme.isDark, theme.isRtl)}>
                  <ThemePreview />
                </ThemeProvider>
              </View>
              <Text
                variant="label"
                weight={isSelected ? 'bold' : 'medium'}
                color={isSelected ? 'accent' : 'text'}
                align="center"
              >
                {t(`settings.themes.${key}`)}
              </Text>
            </Pressable>
          );
        })}
      </View>
      <Text variant="label" color="textMuted">
        {t('settings.themeHint')}
      </Text>
    </Screen>
  );
}
