import type { ReactElement } from 'react';

import { zodResolver } from '@hookform/resolvers/zod';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { Controller, useForm } from 'react-hook-form';
import { z } from 'zod';

import {
  BACKUP_PASSWORD_MAX_LENGTH,
  BACKUP_PASSWORD_MIN_LENGTH,
  countCodePoints,
  normalizeBackupPassword,
} from '@diwan/contract';

import {
  Button,
  Column,
  Note,
  playSuccessHaptic,
  showToast,
  useAsyncAction,
} from '../../components';
import { translateFieldError, useTranslation } from '../../locale';
import { useAccount } from '../../store';
import { createBackup } from './backups';
import { PasswordField } from './PasswordField';

const PASSWORD_LIMITS = { min: BACKUP_PASSWORD_MIN_LENGTH, max: BACKUP_PASSWORD_MAX_LENGTH };

function measurePassword(password: string): number {
  return countCodePoints(normalizeBackupPassword(password));
}

const formSchema = z
  .object({
    password: z
      .string()
      .refine(password => measurePassword(password) >= PASSWORD_LIMITS.min, 'tooShort')
      .refine(password => measurePassword(password) <= PASSWORD_LIMITS.max, 'tooLong'),
    confirmation: z.string(),
  })
  .refine(
    ({ password, confirmation }) =>
      normalizeBackupPassword(password) === normalizeBackupPassword(confirmation),
    { path: ['confirmation'] },
  );

export function CreateBackupForm({ onSaved }: { onSaved: () => void }): ReactElement {
  const { t } = useTranslation();
  const { id: userId } = useAccount();
  const { control, handleSubmit, setFocus } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { password: '', confirmation: '' },
  });
  const [saveBackup, isSaving] = useAsyncAction(async (password: string) => {
    await createBackup(userId, password);
    playSuccessHaptic();
    showToast(t('keys.create.done'));
    onSaved();
  });
  const submitForm = handleSubmit(({ password }) => saveBackup(password));

  return (
    <Column gap="md">
      <Controller
        control={control}
        name="password"
        render={({ field, fieldState }) => (
          <PasswordField
            ref={field.ref}
            label={t('keys.password')}
            hint={t('common.validation.tooShort', PASSWORD_LIMITS)}
            error={translateFieldError(fieldState.error, PASSWORD_LIMITS)}
            value={field.value}
            onChangeText={field.onChange}
            autoComplete="new-password"
            enterKeyHint="next"
            onSubmitEditing={() => setFocus('confirmation')}
          />
        )}
      />
      <Controller
        control={control}
        name="confirmation"
        render={({ field, fieldState }) => (
          <PasswordField
            ref={field.ref}
            label={t('keys.create.confirmation')}
            error={fieldState.error && t('keys.create.mismatch')}
            value={field.value}
            onChangeText={field.onChange}
            autoComplete="new-password"
            enterKeyHint="done"
            onSubmitEditing={() => submitForm()}
          />
        )}
      />
      <Note icon={TriangleAlert} message={t('keys.lostPassword')} />
      <Button label={t('keys.create.action')} isLoading={isSaving} onPress={() => submitForm()} />
    </Column>
  );
}
