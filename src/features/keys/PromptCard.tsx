import type { ReactElement } from 'react';

import type { LucideIcon } from 'lucide-react-native';

import { Button, Card, Column, Icon, Row, Text, type ButtonProps } from '../../components';
import { useStyles } from './PromptCard.styles';

interface PromptCardProps {
  icon: LucideIcon;
  title: string;
  message: string;
  primaryAction: ButtonProps;
  secondaryAction?: ButtonProps;
}

/** A decision that waits inside a screen, without covering it. */
export function PromptCard({
  icon,
  title,
  message,
  primaryAction,
  secondaryAction,
}: PromptCardProps): ReactElement {
  const styles = useStyles();
  return (
    <Card gap="sm" padding="md" style={styles.card}>
      <Row gap="sm" align="flex-start">
        <Column align="center" justify="center" style={styles.icon}>
          <Icon icon={icon} size={20} color="accent" />
        </Column>
        <Column isFlexible>
          <Text role="heading" weight="bold">
            {title}
          </Text>
          <Text variant="label" color="textMuted">
            {message}
          </Text>
        </Column>
      </Row>
      <Row gap="xs" style={styles.actions}>
        {secondaryAction && (
          <Button {...secondaryAction} tone="secondary" size="small" style={styles.action} />
        )}
        <Button {...primaryAction} size="small" style={styles.action} />
      </Row>
    </Card>
  );
}
