import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';

import { Pressable } from '../../components';
import { useTranslation } from '../../locale';
import { THEME_GRADIENTS } from '../../theme';
import { StoryBackground } from './StoryBackground';
import { useStyles } from './StoryComposerScreen.styles';

export function ColorPicker({
  colorIndex,
  onChange,
}: {
  colorIndex: number;
  onChange: (colorIndex: number) => void;
}): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label={t('stories.composer.color')}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="always"
      style={styles.swatches}
      contentContainerStyle={styles.swatchRow}
    >
      {THEME_GRADIENTS.map((_gradient, index) => (
        <Pressable
          key={index}
          role="radio"
          aria-checked={index === colorIndex}
          label={t('stories.composer.colorOption', { position: index + 1 })}
          onPress={() => onChange(index)}
          style={[styles.swatchTarget, index === colorIndex && styles.selectedSwatchTarget]}
        >
          <View style={styles.swatch}>
            <StoryBackground colorIndex={index} />
          </View>
        </Pressable>
      ))}
    </ScrollView>
  );
}
