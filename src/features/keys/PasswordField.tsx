import { useState, type ReactElement } from 'react';

import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';

import { IconButton, TextField, type TextFieldProps } from '../../components';
import { useTranslation } from '../../locale';

export function PasswordField(props: TextFieldProps): ReactElement {
  const { t } = useTranslation();
  const [isVisible, setIsVisible] = useState(false);
  return (
    <TextField
      secureTextEntry={!isVisible}
      autoCapitalize="none"
      autoCorrect={false}
      spellCheck={false}
      accessory={
        <IconButton
          icon={isVisible ? EyeOff : Eye}
          tone="plain"
          color="textMuted"
          label={t(isVisible ? 'keys.hidePassword' : 'keys.showPassword')}
          onPress={() => setIsVisible(!isVisible)}
        />
      }
      {...props}
    />
  );
}
