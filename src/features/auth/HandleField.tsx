import type { ReactElement } from 'react';

import CircleCheck from 'lucide-react-native/icons/circle-check';

import { normalizeHandle, suggestHandle, userRoutes } from '@diwan/contract';

import { useApiQuery } from '../../api';
import { Button, Column, Icon, TextField, useDebouncedValue } from '../../components';
import { useTranslation } from '../../locale';
import { useAccount } from '../../store';

interface HandleFieldProps {
  value: string;
  displayName: string;
  error: string | undefined;
  onChange: (value: string) => void;
}

/** Checks availability while the member types, and suggests a valid spelling. */
export function HandleField({
  value,
  displayName,
  error,
  onChange,
}: HandleFieldProps): ReactElement {
  const { t } = useTranslation();
  const currentHandle = useAccount().profile?.handle;
  const handle = normalizeHandle(value);
  const checkedHandle = useDebouncedValue(handle === currentHandle ? null : handle);
  const { data } = useApiQuery(
    userRoutes.checkHandle,
    checkedHandle ? { params: { handle: checkedHandle } } : null,
  );
  const isAvailable = handle === checkedHandle ? data?.isAvailable : undefined;
  const suggestion = handle ? null : suggestHandle(value || displayName);

  return (
    <Column>
      <TextField
        label={t('auth.handle')}
        value={value}
        onChangeText={onChange}
        error={isAvailable === false ? t('common.validation.handleTaken') : error}
        hint={t(isAvailable ? 'auth.handleAvailable' : 'auth.handleHint')}
        accessory={isAvailable && <Icon icon={CircleCheck} color="success" />}
        autoCapitalize="none"
        autoCorrect={false}
        isAlwaysLtr
      />
      {suggestion && (
        <Button
          tone="link"
          size="small"
          label={t('auth.useSuggestion', { handle: `@${suggestion}` })}
          onPress={() => onChange(suggestion)}
        />
      )}
    </Column>
  );
}
