import type { ReactElement, ReactNode } from 'react';

import type { LucideIcon } from 'lucide-react-native';

import { Column, Icon, Row, Text } from '../../components';

interface InfoRowProps {
  icon: LucideIcon;
  title: string;
  message: string;
  trailing?: ReactNode;
}

/** A row of a `Section` that cannot be pressed. */
export function InfoRow({ icon, title, message, trailing }: InfoRowProps): ReactElement {
  return (
    <Row gap="sm" padding="md" align={trailing ? 'center' : 'flex-start'}>
      <Icon icon={icon} color="accent" />
      <Column isFlexible>
        <Text weight="medium">{title}</Text>
        <Text variant="label" color="textMuted">
          {message}
        </Text>
      </Column>
      {trailing}
    </Row>
  );
}
