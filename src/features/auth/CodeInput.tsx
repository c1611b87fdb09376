import type { ReactElement } from 'react';
import { View } from 'react-native';

import { extractDigits, SIGN_IN_CODE_LENGTH } from '@diwan/contract';

import { Text, TextInput } from '../../components';
import { useTranslation } from '../../locale';
import { useStyles } from './CodeInput.styles';

interface CodeInputProps {
  code: string;
  isInvalid: boolean;
  onChange: (code: string) => void;
}

/** Six cells over one real input, so that pasting and the keyboard's code suggestion work. */
export function CodeInput({ code, isInvalid, onChange }: CodeInputProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View>
      <View aria-hidden style={styles.cells}>
        {Array.from({ length: SIGN_IN_CODE_LENGTH }, (_, index) => (
          <View
            key={index}
            style={[
              styles.cell,
              index === code.length && styles.cellActive,
              isInvalid && styles.cellInvalid,
            ]}
          >
            <Text variant="title" align="center" maxFontSizeMultiplier={1.3}>
              {code[index]}
            </Text>
          </View>
        ))}
      </View>
      <TextInput
        label={t('auth.code')}
        value={code}
        onChangeText={text => onChange(extractDigits(text).slice(0, SIGN_IN_CODE_LENGTH))}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        caretHidden
        isAlwaysLtr
        style={styles.input}
      />
    </View>
  );
}
