import type { ReactElement } from 'react';

import { eventRoutes, type EventDetails } from '@diwan/contract';

import { callApi, useIdempotencyKey } from '../../../api';
import { useTranslation } from '../../../locale';
import type { ScreenProps } from '../../../navigation/AppFeature';
import { cacheChangedEvent } from '../eventCache';
import { EventForm } from './EventForm';
import type { EventFormValues } from './eventFormSchema';

const EMPTY_VALUES: EventFormValues = {
  title: '',
  startsAt: '',
  placeName: '',
  coordinates: '',
  background: 'newroz',
};

export function CreateEventScreen({ navigation }: ScreenProps<'CreateEvent'>): ReactElement {
  const { t } = useTranslation();
  const sendOnce = useIdempotencyKey();

  async function createEvent(details: EventDetails): Promise<void> {
    const event = await sendOnce(details, idempotencyKey =>
      callApi(eventRoutes.create, { body: { ...details, idempotencyKey } }),
    );
    cacheChangedEvent(event);
    navigation.replace('EventDetail', { eventId: event.id });
  }

  return (
    <EventForm
      title={t('events.create')}
      submitLabel={t('events.form.publish')}
      initialValues={EMPTY_VALUES}
      onSubmit={createEvent}
    />
  );
}
