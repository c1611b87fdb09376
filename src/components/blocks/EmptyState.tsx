import type { ReactElement } from 'react';

import type { LucideIcon } from 'lucide-react-native';

import { Button, type ButtonProps } from '../atoms/Button';
import { Column } from '../atoms/Stack';
import { Text } from '../atoms/Text';
import { useStyles } from './EmptyState.styles';
import { Illustration } from './Illustration';

interface EmptyStateProps {
  icon: LucideIcon;
  title: string;
  message?: string;
  action?: ButtonProps;
}

export function EmptyState({ icon, title, message, action }: EmptyStateProps): ReactElement {
  const styles = useStyles();
  return (
    <Column gap="md" padding="lg" align="center" justify="center" style={styles.container}>
      <Illustration icon={icon} />
      <Column gap="xxs" style={styles.texts}>
        <Text role="heading" variant="subheading" align="center">
          {title}
        </Text>
        {message !== undefined && (
          <Text color="textMuted" align="center">
            {message}
          </Text>
        )}
      </Column>
      {action && <Button {...action} />}
    </Column>
  );
}
