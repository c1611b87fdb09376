import type { ReactElement } from 'react';
import { Linking } from 'react-native';

import { useNavigation } from '@react-navigation/native';
import type { LucideIcon } from 'lucide-react-native';
import Clock from 'lucide-react-native/icons/clock';
import MapPin from 'lucide-react-native/icons/map-pin';
import Users from 'lucide-react-native/icons/users';

import type { CommunityEvent } from '@diwan/contract';

import { Column, Icon, LinkRow, Row, Section, showToast, Text } from '../../../components';
import { formatDayAndTime, useTranslation } from '../../../locale';
import { useAccount } from '../../../store';
import { useStyles } from '../events.styles';
import { buildMapsUrl } from './buildMapsUrl';

function FactRow({
  icon,
  label,
  description,
}: {
  icon: LucideIcon;
  label: string;
  description: string;
}): ReactElement {
  const styles = useStyles();
  return (
    <Row gap="sm" style={styles.fact}>
      <Icon icon={icon} />
      <Column isFlexible>
        <Text weight="medium">{label}</Text>
        <Text variant="label" color="textMuted">
          {description}
        </Text>
      </Column>
    </Row>
  );
}

export function EventFacts({ event }: { event: CommunityEvent }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOwn = useAccount().id === event.creator.id;
  const attendance = {
    icon: Users,
    label: t('events.attendeeCount', { count: event.attendeeCount }),
  };

  function openMaps(): void {
    Linking.openURL(buildMapsUrl(event)).catch(() =>
      showToast(t('events.noMapsApp'), { isError: true }),
    );
  }

  return (
    <Section>
      <FactRow
        icon={Clock}
        label={formatDayAndTime(event.startsAt)}
        description={t('events.timeZone')}
      />
      <LinkRow
        icon={MapPin}
        label={event.placeName}
        description={t('events.openInMaps')}
        onPress={openMaps}
      />
      {isOwn ? (
        <LinkRow
          {...attendance}
          description={t('events.namesForYou')}
          onPress={() => navigation.navigate('EventAttendees', { eventId: event.id })}
        />
      ) : (
        <FactRow {...attendance} description={t('events.namesForHost')} />
      )}
    </Section>
  );
}
