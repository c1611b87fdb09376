import {
  useContext,
  useEffect,
  useEffectEvent,
  useId,
  useRef,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { BackHandler, Keyboard, StyleSheet, View } from 'react-native';

import SheetView, {
  BottomSheetBackdrop,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import { Portal } from '@gorhom/portal';
import { NavigationContext } from '@react-navigation/native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ThemeProvider } from 'styled-components/native';

import { useTranslation } from '../../locale';
import { AccountContext } from '../../store';
import { useTheme } from '../../theme';
import { Text } from '../atoms/Text';
import { useRegisterOpenSheet } from './BehindSheets';
import { useStyles } from './BottomSheet.styles';

const ANIMATION_CONFIG = { duration: 220 };
const TALL_SNAP_POINTS = ['82%'];
const TOP_CLEARANCE = 24;

export interface SheetProps {
  isOpen: boolean;
  onClose: () => void;
}

interface BottomSheetProps extends PropsWithChildren<SheetProps> {
  title?: string;
  /** What a screen reader calls a sheet without a title. */
  label?: string;
  /** A fixed height, for children that hold their own list. Otherwise the sheet fits its content. */
  isTall?: boolean;
}

function Backdrop(props: BottomSheetBackdropProps): ReactElement {
  const { t } = useTranslation();
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={0.6}
      accessibilityLabel={t('common.close')}
      accessibilityHint=""
    />
  );
}

function MountedSheet({
  isOpen,
  onClose,
  onHidden,
  title,
  label,
  isTall,
  children,
}: BottomSheetProps & { onHidden: () => void }): ReactElement {
  const styles = useStyles();
  const { spacing } = useTheme();
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardState(state => (state.isVisible ? state.height : 0));
  const sheetRef = useRef<SheetView>(null);
  const requestClose = useEffectEvent(onClose);
  const reportHidden = useEffectEvent(onHidden);
  useRegisterOpenSheet();

  useEffect(() => {
    if (!isOpen) {
      sheetRef.current?.forceClose();
      // The library reports no close for a sheet that had not finished opening.
      const timer = setTimeout(() => reportHidden(), ANIMATION_CONFIG.duration);
      return () => clearTimeout(timer);
    }

    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      requestClose();
      return true;
    });
    return () => {
      subscription.remove();
      Keyboard.dismiss();
    };
  }, [isOpen]);

  const contentStyle = [
    styles.content,
    { paddingBottom: Math.max(keyboardHeight, insets.bottom) + spacing.md },
  ];
  const heading = title !== undefined && (
    <Text role="heading" variant="heading">
      {title}
    </Text>
  );

  return (
    <View
      role="dialog"
      aria-modal
      aria-label={title ?? label}
      onAccessibilityEscape={onClose}
      style={[StyleSheet.absoluteFill, { pointerEvents: isOpen ? 'box-none' : 'none' }]}
    >
      <SheetView
        ref={sheetRef}
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        animationConfigs={ANIMATION_CONFIG}
        snapPoints={isTall ? TALL_SNAP_POINTS : undefined}
        enableDynamicSizing={!isTall}
        enableContentPanningGesture={!isTall}
        enablePanDownToClose
        topInset={insets.top + TOP_CLEARANCE}
        backdropComponent={Backdrop}
        backgroundComponent={Background}
        handleComponent={Handle}
        onClose={() => isOpen && onClose()}
      >
        {isTall ? (
          <View style={[contentStyle, styles.tallContent]}>
            {heading}
            {children}
          </View>
        ) : (
          <BottomSheetScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={StyleSheet.flatten(contentStyle)}
          >
            {heading}
            {children}
          </BottomSheetScrollView>
        )}
      </SheetView>
    </View>
  );
}

// The library's own background and handle announce English labels.
function Background(): ReactElement {
  return <View style={[StyleSheet.absoluteFill, useStyles().background]} />;
}

function Handle(): ReactElement {
  return <View style={useStyles().handle} />;
}

/**
 * Draws above every screen, with its caller's theme and account, and closes when its screen loses focus.
 * Its children exist only while it is visible. They update one frame after the caller, so the
 * state of a text input belongs in a child.
 */
export function BottomSheet(props: BottomSheetProps): ReactElement | null {
  const theme = useTheme();
  const account = useContext(AccountContext);
  const navigation = useContext(NavigationContext);
  const portalKey = useId();
  const requestClose = useEffectEvent(props.onClose);
  useEffect(
    () => (props.isOpen ? navigation?.addListener('blur', () => requestClose()) : undefined),
    [navigation, props.isOpen],
  );

  const [isMounted, setIsMounted] = useState(props.isOpen);
  if (props.isOpen && !isMounted) setIsMounted(true);
  // The library ignores `expand` while it slides out, so each opening gets a sheet of its own.
  const [opening, setOpening] = useState({ isOpen: props.isOpen, index: 0 });
  if (opening.isOpen !== props.isOpen)
    setOpening({ isOpen: props.isOpen, index: opening.index + (props.isOpen ? 1 : 0) });
  if (!isMounted) return null;

  return (
    <Portal>
      <ThemeProvider key={portalKey} theme={theme}>
        <AccountContext value={account}>
          <MountedSheet key={opening.index} {...props} onHidden={() => setIsMounted(false)} />
        </AccountContext>
      </ThemeProvider>
    </Portal>
  );
}
