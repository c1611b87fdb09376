import type { ReactElement } from 'react';

import { zodResolver } from '@hookform/resolvers/zod';
import type { ParseKeys } from 'i18next';
import { Controller, useForm, type FieldError } from 'react-hook-form';

import { EVENT_PLACE_NAME_LIMITS, EVENT_TITLE_LIMITS, type EventDetails } from '@diwan/contract';

import {
  BackgroundPicker,
  Button,
  Screen,
  showErrorToast,
  TextField,
  useDiscardGuard,
} from '../../../components';
import { translateFieldError, useTranslation } from '../../../locale';
import { SuspensionNotice, useIsSuspended } from '../../memberContent';
import { CoordinatesField } from './CoordinatesField';
import { eventFormSchema, type EventFormValues } from './eventFormSchema';
import { StartTimeField } from './StartTimeField';

const TEXT_LIMITS = { title: EVENT_TITLE_LIMITS, placeName: EVENT_PLACE_NAME_LIMITS };

interface EventFormProps {
  title: string;
  submitLabel: string;
  initialValues: EventFormValues;
  onSubmit: (details: EventDetails) => Promise<void>;
}

export function EventForm({
  title,
  submitLabel,
  initialValues,
  onSubmit,
}: EventFormProps): ReactElement {
  const { t } = useTranslation();
  const isSuspended = useIsSuspended();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(eventFormSchema),
    defaultValues: initialValues,
  });
  useDiscardGuard(formState.isDirty && !formState.isSubmitting);
  const submitForm = handleSubmit(details => onSubmit(details).catch(showErrorToast));
  const translateIssue = (error?: FieldError): string | undefined =>
    error && t(error.message as ParseKeys);

  function renderTextField(name: keyof typeof TEXT_LIMITS): ReactElement {
    return (
      <Controller
        control={control}
        name={name}
        render={({ field, fieldState }) => (
          <TextField
            ref={field.ref}
            label={t(`events.form.${name}`)}
            placeholder={t(`events.form.${name}Placeholder`)}
            value={field.value}
            onChangeText={field.onChange}
            error={translateFieldError(fieldState.error, TEXT_LIMITS[name])}
            characterLimit={TEXT_LIMITS[name].max}
          />
        )}
      />
    );
  }

  if (isSuspended) {
    return (
      <Screen title={title}>
        <SuspensionNotice />
      </Screen>
    );
  }

  return (
    <Screen
      title={title}
      isScrollable
      footer={
        <Button label={submitLabel} isLoading={formState.isSubmitting} onPress={submitForm} />
      }
    >
      {renderTextField('title')}
      <Controller
        control={control}
        name="startsAt"
        render={({ field, fieldState }) => (
          <StartTimeField
            value={field.value}
            onChange={field.onChange}
            error={translateIssue(fieldState.error)}
          />
        )}
      />
      {renderTextField('placeName')}
      <Controller
        control={control}
        name="coordinates"
        render={({ field, fieldState }) => (
          <CoordinatesField
            ref={field.ref}
            value={field.value}
            onChange={field.onChange}
            error={translateIssue(fieldState.error)}
          />
        )}
      />
      <Controller
        control={control}
        name="background"
        render={({ field }) => (
          <BackgroundPicker
            label={t('events.form.picture')}
            aspectRatio={1.2}
            value={field.value}
            onChange={field.onChange}
          />
        )}
      />
    </Screen>
  );
}
