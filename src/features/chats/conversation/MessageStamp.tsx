import type { ReactElement } from 'react';

import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';

import { Icon, Row, Text } from '../../../components';
import type { ColorName } from '../../../theme';
import { useStyles } from './Bubble.styles';

export interface Stamp {
  time: string;
  /** Null for a received message. */
  delivery: 'sending' | 'sent' | 'notSent' | null;
}

export function MessageStamp({
  stamp,
  color,
}: {
  stamp: Stamp;
  color: ColorName;
}): ReactElement | null {
  const styles = useStyles();
  const { time, delivery } = stamp;
  if (delivery === 'notSent') return null;
  return (
    <Row gap="xxs" style={styles.stamp}>
      <Text variant="caption" color={color}>
        {time}
      </Text>
      {delivery && <Icon icon={delivery === 'sent' ? Check : Clock} size={13} color={color} />}
    </Row>
  );
}
