import type { ReactElement } from 'react';

import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';

import { useTranslation } from '../../locale';
import { Icon } from '../atoms/Icon';
import { IconButton } from '../atoms/IconButton';
import { Row } from '../atoms/Stack';
import { TextInput } from '../atoms/TextInput';
import { useStyles } from './SearchField.styles';

const MAX_QUERY_LENGTH = 100;

interface SearchFieldProps {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  autoFocus?: boolean;
}

export function SearchField(props: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Row gap="xs" style={styles.box}>
      <Icon icon={Search} size={20} color="textMuted" />
      <TextInput
        {...props}
        placeholder={props.label}
        maxLength={MAX_QUERY_LENGTH}
        autoCorrect={false}
        autoCapitalize="none"
        enterKeyHint="search"
        style={styles.input}
      />
      {props.value !== '' && (
        <IconButton
          icon={X}
          tone="plain"
          color="textMuted"
          label={t('common.clear')}
          onPress={() => props.onChangeText('')}
        />
      )}
    </Row>
  );
}
