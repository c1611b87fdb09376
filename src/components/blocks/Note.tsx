import type { ReactElement } from 'react';

import type { LucideIcon } from 'lucide-react-native';

import { Icon } from '../atoms/Icon';
import { Column, Row } from '../atoms/Stack';
import { Text } from '../atoms/Text';
import { useStyles } from './Note.styles';

/** A tinted box for a fact that the member should know before acting. */
export function Note({
  icon,
  title,
  message,
}: {
  icon: LucideIcon;
  title?: string;
  message: string;
}): ReactElement {
  const styles = useStyles();
  return (
    <Row gap="sm" padding="md" align="flex-start" style={styles.note}>
      <Icon icon={icon} color="accent" />
      <Column gap="xxs" isFlexible>
        {title !== undefined && <Text weight="bold">{title}</Text>}
        <Text variant="label">{message}</Text>
      </Column>
    </Row>
  );
}
