import { useState, type ReactElement } from 'react';

import { zodResolver } from '@hookform/resolvers/zod';
import { Controller, useForm, useWatch } from 'react-hook-form';

import { DISPLAY_NAME_MAX_LENGTH, profileFieldsSchema, type ProfileFields } from '@diwan/contract';

import { createIdempotencyKey, hasErrorCode, uploadMedia } from '../../api';
import { Button, Screen, showErrorToast, TextField, useDiscardGuard } from '../../components';
import { translateFieldError, useTranslation } from '../../locale';
import { getPlatform } from '../../platform';
import { useAccount } from '../../store';
import { AvatarPicker, type AvatarChoice } from './AvatarPicker';
import { HandleField } from './HandleField';
import { RegionPicker } from './RegionPicker';

interface ProfileFormProps {
  title: string;
  submitLabel: string;
  /** `avatarMediaId` is undefined when the photo did not change. */
  onSubmit: (fields: ProfileFields & { avatarMediaId: string | null | undefined }) => Promise<void>;
  onBack?: () => void;
}

async function uploadAvatar(uri: string): Promise<string> {
  const bytes = await getPlatform().files.readBytes(uri);
  const media = await uploadMedia({
    bytes,
    purpose: 'avatar',
    idempotencyKey: createIdempotencyKey(),
  });
  return media.id;
}

/** The screen that creates a profile or edits the current one. */
export function ProfileForm({
  title,
  submitLabel,
  onSubmit,
  onBack,
}: ProfileFormProps): ReactElement {
  const { t } = useTranslation();
  const { id, profile } = useAccount();
  const [avatarChoice, setAvatarChoice] = useState<AvatarChoice>();
  const { control, handleSubmit, setError, formState } = useForm<ProfileFields>({
    resolver: zodResolver(profileFieldsSchema),
    defaultValues: {
      displayName: profile?.displayName ?? '',
      handle: profile?.handle ?? '',
      region: profile?.region,
    },
  });
  const displayName = useWatch({ control, name: 'displayName' });
  const hasChanges = formState.isDirty || avatarChoice !== undefined;
  useDiscardGuard(hasChanges && !formState.isSubmitting);

  const submitForm = handleSubmit(async fields => {
    try {
      await onSubmit({
        ...fields,
        avatarMediaId: avatarChoice && (await uploadAvatar(avatarChoice)),
      });
    } catch (error) {
      if (hasErrorCode(error, 'HANDLE_TAKEN')) setError('handle', { message: 'handleTaken' });
      else showErrorToast(error);
    }
  });

  return (
    <Screen
      title={title}
      onBack={onBack}
      isScrollable
      footer={
        <Button label={submitLabel} isLoading={formState.isSubmitting} onPress={submitForm} />
      }
    >
      <AvatarPicker
        user={{ id, displayName, avatarUrl: profile?.avatarUrl ?? null, equippedFrameId: null }}
        choice={avatarChoice}
        onChange={setAvatarChoice}
      />
      <Controller
        control={control}
        name="displayName"
        render={({ field, fieldState }) => (
          <TextField
            label={t('auth.displayName')}
            value={field.value}
            onChangeText={field.onChange}
            error={translateFieldError(fieldState.error)}
            hint={t('auth.displayNameHint')}
            characterLimit={DISPLAY_NAME_MAX_LENGTH}
            autoCapitalize="words"
            autoCorrect={false}
          />
        )}
      />
      <Controller
        control={control}
        name="handle"
        render={({ field, fieldState }) => (
          <HandleField
            value={field.value}
            displayName={displayName}
            onChange={field.onChange}
            error={translateFieldError(fieldState.error)}
          />
        )}
      />
      <Controller
        control={control}
        name="region"
        render={({ field, fieldState }) => (
          <RegionPicker
            value={field.value}
            isInvalid={fieldState.invalid}
            onChange={field.onChange}
          />
        )}
      />
    </Screen>
  );
}
