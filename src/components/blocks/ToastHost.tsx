import type { ReactElement } from 'react';

import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfigParams } from 'react-native-toast-message';

import { Icon } from '../atoms/Icon';
import { Pressable } from '../atoms/Pressable';
import { Row } from '../atoms/Stack';
import { Text } from '../atoms/Text';
import type { ToastAction } from './toast';
import { useStyles } from './ToastHost.styles';

/** Below the header, so that a toast never covers the back button. */
const HEADER_CLEARANCE = 60;

type MessageToastProps = ToastConfigParams<{ action?: ToastAction; isError?: boolean }>;

function MessageToast({
  text1,
  props: { action, isError },
  hide,
  isVisible,
}: MessageToastProps): ReactElement | null {
  const styles = useStyles();
  if (!isVisible) return null;
  return (
    <Row role="alert" gap="sm" style={styles.toast}>
      {isError && <Icon icon={CircleAlert} size={20} color="background" />}
      <Text variant="label" weight="medium" color="background" style={styles.message}>
        {text1}
      </Text>
      {action && (
        <Pressable
          label={action.label}
          style={styles.action}
          onPress={() => {
            hide();
            action.onPress();
          }}
        >
          <Text variant="label" weight="bold" color="background" style={styles.actionLabel}>
            {action.label}
          </Text>
        </Pressable>
      )}
    </Row>
  );
}

const TOAST_CONFIG = { message: (props: MessageToastProps) => <MessageToast {...props} /> };

export function ToastHost(): ReactElement {
  return <Toast config={TOAST_CONFIG} topOffset={useSafeAreaInsets().top + HEADER_CLEARANCE} />;
}
