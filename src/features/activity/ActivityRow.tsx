import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Avatar, AvatarStack, Column, Icon, Pressable, Row, Text } from '../../components';
import { formatAge, isolateText, useTranslation } from '../../locale';
import { useTheme } from '../../theme';
import { ACTIVITY_APPEARANCES } from './activityAppearances';
import { useStyles } from './ActivityRow.styles';
import type { ActivityGroup } from './groupActivities';

/** Marks where a translation puts the name, so that the name can be bold. */
const NAME_PLACEHOLDER = '\ufffc';
const MAX_STACKED_AVATARS = 3;

interface ActivityRowProps {
  group: ActivityGroup;
  now: number;
  trailing: ReactNode;
  onPress: () => void;
}

export function ActivityRow({ group, now, trailing, onPress }: ActivityRowProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { color } = useTheme();
  const { type, actor } = group;
  const { icon, fill, isFilled } = ACTIVITY_APPEARANCES[type];
  const others = group.actors.slice(1);
  const age = formatAge(group.createdAt, now);
  const name = isolateText(actor.displayName);
  const sentence =
    others.length > 0 && (type === 'like' || type === 'comment')
      ? t(`activity.groups.${type}`, { name: NAME_PLACEHOLDER, count: others.length })
      : t(`activity.types.${type}`, { name: NAME_PLACEHOLDER });
  const [prefix, suffix] = sentence.split(NAME_PLACEHOLDER);

  return (
    <Row gap="xs" style={[styles.row, !group.isRead && styles.unread]}>
      <Pressable
        label={`${prefix}${name}${suffix}, ${age}`}
        onPress={onPress}
        style={styles.content}
      >
        <View>
          <Avatar user={actor} isFrameHidden />
          <View style={[styles.badge, { backgroundColor: color[fill] }]}>
            <Icon icon={icon} size={12} color="background" isFilled={isFilled} />
          </View>
        </View>
        <Column isFlexible>
          <Text variant="label">
            {prefix}
            <Text variant="label" weight="bold">
              {name}
            </Text>
            {suffix}
          </Text>
          <Text variant="caption" color="textMuted">
            {age}
          </Text>
        </Column>
        {others.length > 0 && (
          <AvatarStack users={others.slice(0, MAX_STACKED_AVATARS)} size={26} />
        )}
      </Pressable>
      {trailing}
    </Row>
  );
}
