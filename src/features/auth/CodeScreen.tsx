import { useState, type ReactElement } from 'react';

import { modelName } from 'expo-device';

import { authRoutes, SIGN_IN_CODE_LENGTH, SIGN_IN_CODE_RESEND_SECONDS } from '@diwan/contract';

import { callApi, hasErrorCode, startSession } from '../../api';
import { Button, Column, Screen, showToast, Text, useAsyncAction, useNow } from '../../components';
import { formatDuration, translateError, useTranslation } from '../../locale';
import type { ScreenProps } from '../../navigation/AppFeature';
import { schedulePasskeyOffer } from '../passkeys';
import { CodeInput } from './CodeInput';
import { requestSignInCode } from './requestSignInCode';

function ResendButton({ email }: { email: string }): ReactElement {
  const { t } = useTranslation();
  const [sentAt, setSentAt] = useState(Date.now);
  const elapsedSeconds = Math.max(0, Math.floor((useNow(1000) - sentAt) / 1000));
  const remainingSeconds = SIGN_IN_CODE_RESEND_SECONDS - elapsedSeconds;
  const [resendCode, isSending] = useAsyncAction(async () => {
    await requestSignInCode(email);
    setSentAt(Date.now());
    showToast(t('auth.codeResent'));
  });

  if (remainingSeconds > 0) {
    return (
      <Text variant="label" color="textMuted" align="center">
        {t('auth.resendIn', { time: formatDuration(remainingSeconds) })}
      </Text>
    );
  }
  return (
    <Button
      tone="link"
      size="small"
      label={t('auth.resend')}
      isLoading={isSending}
      onPress={resendCode}
    />
  );
}

export function CodeScreen({ route }: ScreenProps<'Code'>): ReactElement {
  const { t } = useTranslation();
  const { email } = route.params;
  const [code, setCode] = useState('');
  const [error, setError] = useState<unknown>();

  const [verifyCode, isVerifying] = useAsyncAction(async (completeCode: string) => {
    try {
      const result = await callApi(authRoutes.verifyEmailSignIn, {
        body: { email, code: completeCode, deviceName: modelName ?? '' },
      });
      schedulePasskeyOffer(result.account.id);
      await startSession(result);
    } catch (verifyError) {
      setError(verifyError);
      if (hasErrorCode(verifyError, 'INVALID_CODE')) setCode('');
    }
  });

  function changeCode(newCode: string): void {
    setCode(newCode);
    setError(undefined);
    if (newCode.length === SIGN_IN_CODE_LENGTH) void verifyCode(newCode);
  }

  const submitButton = (
    <Button
      label={t(hasErrorCode(error, 'NETWORK') ? 'common.retry' : 'common.continue')}
      disabled={code.length < SIGN_IN_CODE_LENGTH}
      isLoading={isVerifying}
      onPress={() => changeCode(code)}
    />
  );

  return (
    <Screen title={t('auth.codeTitle')} isScrollable footer={submitButton}>
      <Text color="textMuted">{t('auth.codeIntro', { email })}</Text>
      <Column gap="xs">
        <CodeInput
          code={code}
          isInvalid={hasErrorCode(error, 'INVALID_CODE')}
          onChange={changeCode}
        />
        {error !== undefined && (
          <Text role="alert" variant="label" color="danger">
            {translateError(error)}
          </Text>
        )}
      </Column>
      <ResendButton email={email} />
    </Screen>
  );
}
