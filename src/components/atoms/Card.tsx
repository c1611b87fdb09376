import type { ReactElement } from 'react';

import { useStyles } from './Card.styles';
import { Column, type StackProps } from './Stack';

export function Card({ style, ...props }: StackProps): ReactElement {
  const styles = useStyles();
  return <Column {...props} style={[styles.card, style]} />;
}
