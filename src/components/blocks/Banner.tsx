import type { ReactElement } from 'react';

import type { LucideIcon } from 'lucide-react-native';
import WifiOff from 'lucide-react-native/icons/wifi-off';

import { useIsOffline } from '../../api';
import { useTranslation } from '../../locale';
import { Icon } from '../atoms/Icon';
import { Row } from '../atoms/Stack';
import { Text } from '../atoms/Text';
import { useStyles } from './Banner.styles';

export function Banner({ icon, message }: { icon: LucideIcon; message: string }): ReactElement {
  const styles = useStyles();
  return (
    <Row role="status" aria-live="polite" gap="xs" justify="center" style={styles.banner}>
      <Icon icon={icon} size={16} />
      <Text variant="label" weight="medium" style={styles.message}>
        {message}
      </Text>
    </Row>
  );
}

/** `isLive` is for rooms and games, which say "Reconnecting" in place of "Offline". */
export function ConnectionBanner({ isLive }: { isLive?: boolean }): ReactElement | null {
  const { t } = useTranslation();
  return useIsOffline() ? (
    <Banner icon={WifiOff} message={t(isLive ? 'common.reconnecting' : 'common.offline')} />
  ) : null;
}
