import type { ReactElement } from 'react';

import { eventRoutes, type EventDetails } from '@diwan/contract';

import { callApi, useApiQuery } from '../../../api';
import { QueryView, Screen } from '../../../components';
import { useTranslation } from '../../../locale';
import type { ScreenProps } from '../../../navigation/AppFeature';
import { cacheChangedEvent } from '../eventCache';
import { EventForm } from './EventForm';
import { formatCoordinates } from './eventFormSchema';

export function EditEventScreen({
  navigation,
  route: { params },
}: ScreenProps<'EditEvent'>): ReactElement {
  const { t } = useTranslation();
  const query = useApiQuery(eventRoutes.get, { params });

  async function saveEvent(body: EventDetails): Promise<void> {
    cacheChangedEvent(await callApi(eventRoutes.update, { params, body }));
    navigation.goBack();
  }

  if (!query.data) {
    return (
      <Screen title={t('events.edit')}>
        <QueryView query={query}>{() => null}</QueryView>
      </Screen>
    );
  }
  const { title, startsAt, placeName, coordinates, background } = query.data;
  return (
    <EventForm
      title={t('events.edit')}
      submitLabel={t('common.save')}
      initialValues={{
        title,
        startsAt,
        placeName,
        background,
        coordinates: formatCoordinates(coordinates),
      }}
      onSubmit={saveEvent}
    />
  );
}
