import type { ReactElement } from 'react';
import { View } from 'react-native';

import { LinearGradient } from 'expo-linear-gradient';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import Navigation from 'lucide-react-native/icons/navigation';
import Users from 'lucide-react-native/icons/users';

import { computeDisplayedDistanceKm, type CommunityEvent } from '@diwan/contract';

import { Column, Icon, Pill, Row, Scene, Text } from '../../components';
import { formatClockTime, formatDate, formatNumber, useTranslation } from '../../locale';
import { useTheme } from '../../theme';
import { useStyles } from './events.styles';
import { useOrigin } from './originStore';

const SCRIM_COLORS = ['rgba(0, 0, 0, 0)', 'rgba(0, 0, 0, 0.25)', 'rgba(0, 0, 0, 0.78)'] as const;

interface EventPosterProps {
  event: CommunityEvent;
  /** Taller, and without the line of facts that the detail screen shows below it. */
  isHero?: boolean;
}

export function EventPoster({ event, isHero }: EventPosterProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const origin = useOrigin();
  // Arabic script has no abbreviated month names.
  const monthTemplate = useTheme().isRtl ? 'MMMM' : 'MMM';

  return (
    <View style={[styles.poster, isHero && styles.hero]}>
      <Scene name={event.background} />
      <LinearGradient colors={SCRIM_COLORS} style={styles.scrim} />
      <Row gap="xs" align="flex-start">
        <View style={styles.dateTile}>
          <Text variant="caption" weight="bold" color="accent" align="center">
            {formatDate(event.startsAt, monthTemplate)}
          </Text>
          <Text variant="heading" align="center">
            {formatDate(event.startsAt, 'D')}
          </Text>
        </View>
        <Row gap="xxs" justify="flex-end" isFlexible style={styles.pills}>
          {event.isCancelled && <Pill tone="live" icon={CalendarX} label={t('events.cancelled')} />}
          {event.isAttending && !event.isCancelled && (
            <Pill tone="primary" icon={Check} label={t('events.going')} />
          )}
          {origin && (
            <Pill
              tone="scrim"
              icon={Navigation}
              label={t('nearby.distance', {
                value: computeDisplayedDistanceKm(origin.coordinates, event.coordinates),
              })}
            />
          )}
        </Row>
      </Row>
      {isHero ? (
        <Text role="heading" variant="title" color="onArt">
          {event.title}
        </Text>
      ) : (
        <Column>
          <Text variant="subheading" color="onArt" numberOfLines={2}>
            {event.title}
          </Text>
          <Row gap="xs">
            <Row gap="xxs">
              <Icon icon={Clock} size={14} color="onArt" />
              <Text variant="label" weight="bold" color="onArt">
                {formatClockTime(event.startsAt)}
              </Text>
            </Row>
            <Text variant="label" color="onArt" numberOfLines={1} style={styles.placeName}>
              {event.placeName}
            </Text>
            <Pill tone="glass" icon={Users} label={formatNumber(event.attendeeCount)} />
          </Row>
        </Column>
      )}
    </View>
  );
}
