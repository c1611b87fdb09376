import { useState, type ReactElement } from 'react';

import type { Backup } from '@diwan/contract';

import {
  Button,
  Column,
  playSuccessHaptic,
  showToast,
  useAsyncAction,
  useNow,
} from '../../components';
import { formatDuration, useTranslation } from '../../locale';
import { useAccount } from '../../store';
import { restoreBackups } from './backups';
import { PasswordField } from './PasswordField';
import { getLockoutSeconds, restoreAttempts } from './restoreAttempts';

export function RestoreBackupForm({ backups }: { backups: Backup[] }): ReactElement {
  const { t } = useTranslation();
  const { id: userId } = useAccount();
  const [password, setPassword] = useState('');
  const [isPasswordWrong, setIsPasswordWrong] = useState(false);
  const attempts = restoreAttempts.useValue();
  const now = useNow(500);
  const lockoutSeconds = attempts ? getLockoutSeconds(attempts, now) : 0;
  const canSubmit = attempts !== undefined && lockoutSeconds === 0 && password !== '';

  const [submitPassword, isRestoring] = useAsyncAction(async () => {
    if (!canSubmit) return;
    setIsPasswordWrong(false);
    const isRestored = await restoreBackups(userId, backups, password);
    setIsPasswordWrong(!isRestored);
    if (!isRestored) return;
    setPassword('');
    playSuccessHaptic();
    showToast(t('keys.restore.done'));
  });

  function getError(): string | undefined {
    if (lockoutSeconds > 0)
      return t('keys.restore.locked', { time: formatDuration(lockoutSeconds) });
    return isPasswordWrong ? t('keys.restore.wrongPassword') : undefined;
  }

  return (
    <Column gap="md">
      <PasswordField
        label={t('keys.password')}
        hint={t('keys.lostPassword')}
        error={getError()}
        value={password}
        onChangeText={setPassword}
        autoComplete="current-password"
        enterKeyHint="done"
        onSubmitEditing={() => submitPassword()}
      />
      <Button
        label={t('keys.restore.action')}
        disabled={!canSubmit}
        isLoading={isRestoring}
        onPress={() => submitPassword()}
      />
    </Column>
  );
}
