import type { ReactElement } from 'react';

import { zodResolver } from '@hookform/resolvers/zod';
import type { LucideIcon } from 'lucide-react-native';
import Music from 'lucide-react-native/icons/music';
import Video from 'lucide-react-native/icons/video';
import { Controller, useForm } from 'react-hook-form';

import {
  ROOM_TITLE_MAX_LENGTH,
  ROOM_TITLE_MIN_LENGTH,
  roomSettingsSchema,
  type RoomSettings,
} from '@diwan/contract';

import {
  BackgroundPicker,
  Button,
  Screen,
  Section,
  showErrorToast,
  SwitchRow,
  TextField,
  useDiscardGuard,
} from '../../../components';
import { translateFieldError, useTranslation } from '../../../locale';
import { AccessPicker } from './AccessPicker';

const TITLE_LIMITS = { min: ROOM_TITLE_MIN_LENGTH, max: ROOM_TITLE_MAX_LENGTH };

interface RoomFormProps {
  title: string;
  submitLabel: string;
  submitIcon?: LucideIcon;
  initialSettings: RoomSettings;
  onSubmit: (settings: RoomSettings) => Promise<void>;
}

export function RoomForm({
  title,
  submitLabel,
  submitIcon,
  initialSettings,
  onSubmit,
}: RoomFormProps): ReactElement {
  const { t } = useTranslation();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(roomSettingsSchema),
    defaultValues: initialSettings,
  });
  useDiscardGuard(formState.dirtyFields.title === true && !formState.isSubmitting);
  const submitForm = handleSubmit(settings => onSubmit(settings).catch(showErrorToast));

  return (
    <Screen
      title={title}
      isScrollable
      footer={
        <Button
          label={submitLabel}
          icon={submitIcon}
          isLoading={formState.isSubmitting}
          onPress={submitForm}
        />
      }
    >
      <Controller
        control={control}
        name="title"
        render={({ field, fieldState }) => (
          <TextField
            ref={field.ref}
            label={t('rooms.form.title')}
            placeholder={t('rooms.form.titlePlaceholder')}
            value={field.value}
            onChangeText={field.onChange}
            error={translateFieldError(fieldState.error, TITLE_LIMITS)}
            characterLimit={ROOM_TITLE_MAX_LENGTH}
          />
        )}
      />
      <Controller
        control={control}
        name="background"
        render={({ field }) => (
          <BackgroundPicker
            label={t('rooms.form.background')}
            aspectRatio={0.7}
            value={field.value}
            onChange={field.onChange}
          />
        )}
      />
      <Controller
        control={control}
        name="access"
        render={({ field }) => <AccessPicker value={field.value} onChange={field.onChange} />}
      />
      <Section>
        <Controller
          control={control}
          name="cameraAllowed"
          render={({ field }) => (
            <SwitchRow
              icon={Video}
              label={t('rooms.form.camera')}
              description={t('rooms.form.cameraHint')}
              isOn={field.value}
              onChange={field.onChange}
            />
          )}
        />
        <Controller
          control={control}
          name="audioMode"
          render={({ field }) => (
            <SwitchRow
              icon={Music}
              label={t('rooms.form.music')}
              description={t('rooms.form.musicHint')}
              isOn={field.value === 'music'}
              onChange={isOn => field.onChange(isOn ? 'music' : 'speech')}
            />
          )}
        />
      </Section>
    </Screen>
  );
}
