import type { Activity } from '@diwan/contract';

import type { ScreenProps } from '../../navigation/AppFeature';

export function openActivity(
  navigation: ScreenProps<'Activity'>['navigation'],
  { type, actor, resourceId }: Activity,
): void {
  switch (type) {
    case 'follow':
    case 'followRequest':
    case 'followAccepted':
      return navigation.navigate('Profile', { userId: actor.id });
    case 'like':
    case 'comment':
      return navigation.navigate('PostDetail', { postId: resourceId });
    case 'roomInvitation':
    case 'roomOpened':
      return navigation.navigate('VoiceRoom', { roomId: resourceId });
    case 'ludoInvitation':
      return navigation.navigate('LudoMatch', { matchId: resourceId });
    case 'eventUpdated':
    case 'eventCancelled':
      return navigation.navigate('EventDetail', { eventId: resourceId });
  }
}
