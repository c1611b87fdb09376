import { useState, type ReactElement } from 'react';

import { zodResolver } from '@hookform/resolvers/zod';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { Controller, useForm } from 'react-hook-form';

import { authRoutes } from '@diwan/contract';

import { hasErrorCode } from '../../api';
import { Button, Note, Screen, Text, TextField } from '../../components';
import { translateError, translateFieldError, useTranslation } from '../../locale';
import type { ScreenProps } from '../../navigation/AppFeature';
import { requestSignInCode } from './requestSignInCode';

const formSchema = authRoutes.startEmailSignIn.body.pick({ email: true });

export function EmailScreen({ navigation }: ScreenProps<'Email'>): ReactElement {
  const { t } = useTranslation();
  const [requestError, setRequestError] = useState<unknown>();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { email: '' },
  });

  const submitForm = handleSubmit(async ({ email }) => {
    setRequestError(undefined);
    await requestSignInCode(email).then(
      () => navigation.navigate('Code', { email }),
      setRequestError,
    );
  });
  const submitLabel = t(hasErrorCode(requestError, 'NETWORK') ? 'common.retry' : 'auth.sendCode');

  return (
    <Screen
      title={t('auth.emailTitle')}
      isScrollable
      footer={
        <Button label={submitLabel} isLoading={formState.isSubmitting} onPress={submitForm} />
      }
    >
      <Text color="textMuted">{t('auth.emailIntro')}</Text>
      <Controller
        control={control}
        name="email"
        render={({ field, fieldState }) => (
          <TextField
            label={t('auth.email')}
            placeholder={t('auth.emailPlaceholder')}
            value={field.value}
            onChangeText={field.onChange}
            onSubmitEditing={submitForm}
            error={
              translateFieldError(fieldState.error) ??
              (requestError ? translateError(requestError) : undefined)
            }
            inputMode="email"
            autoComplete="email"
            autoCapitalize="none"
            autoCorrect={false}
            autoFocus
            enterKeyHint="send"
            isAlwaysLtr
          />
        )}
      />
      <Note icon={ShieldCheck} message={t('auth.emailPrivacy')} />
    </Screen>
  );
}
