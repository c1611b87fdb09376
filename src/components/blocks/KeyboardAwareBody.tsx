import { useState, type PropsWithChildren, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { useIsFocused } from '@react-navigation/native';
import {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';

import { useStyles } from './Screen.styles';

/** Room under the focused field for its hint or error. */
const FIELD_CLEARANCE = 56;

interface BodyProps extends PropsWithChildren {
  /** The keyboard covers this inset, so each body takes that much of its offset back. */
  bottomInset: number;
  footer: ReactNode;
}

/** Shrinks above the keyboard. For a screen with its own list, or a composer at the bottom. */
export function FixedBody({ bottomInset, footer, children }: BodyProps): ReactElement {
  const styles = useStyles();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-bottomInset}
      style={styles.body}
    >
      <View style={[styles.body, { marginBottom: bottomInset }]}>
        {children}
        {footer !== undefined && <View style={styles.footer}>{footer}</View>}
      </View>
    </KeyboardAvoidingView>
  );
}

/** Scrolls the focused field above the keyboard and the footer. */
export function ScrollableBody({ bottomInset, footer, children }: BodyProps): ReactElement {
  const styles = useStyles();
  const isFocused = useIsFocused();
  const [footerHeight, setFooterHeight] = useState(0);
  return (
    <View style={[styles.body, { marginBottom: bottomInset }]}>
      <KeyboardAwareScrollView
        enabled={isFocused}
        bottomOffset={footerHeight + FIELD_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        style={styles.body}
        contentContainerStyle={styles.scrollContent}
      >
        {children}
      </KeyboardAwareScrollView>
      {footer !== undefined && (
        <KeyboardStickyView
          offset={{ opened: bottomInset }}
          onLayout={event => setFooterHeight(event.nativeEvent.layout.height)}
          style={[styles.footer, styles.stickyFooter]}
        >
          {footer}
        </KeyboardStickyView>
      )}
    </View>
  );
}
