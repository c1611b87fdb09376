import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { useIsFocused, useNavigation } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTranslation } from '../../locale';
import { useTheme } from '../../theme';
import { IconButton } from '../atoms/IconButton';
import { Column, Row } from '../atoms/Stack';
import { Text } from '../atoms/Text';
import { ConnectionBanner } from './Banner';
import { FixedBody, ScrollableBody } from './KeyboardAwareBody';
import { useStyles } from './Screen.styles';

interface ScreenProps extends PropsWithChildren {
  /** A string, or an element in its place. Without it, the screen has no header. */
  title?: string | ReactElement;
  actions?: ReactNode;
  /** A tab has a large title, no back button and no bottom inset. */
  isTab?: boolean;
  /** Puts the children in a padded scroll view. */
  isScrollable?: boolean;
  /** See `ConnectionBanner`. */
  isLive?: boolean;
  /** Drawn behind everything, also under the system bars. */
  backdrop?: ReactNode;
  /** Stays at the bottom, above the keyboard. */
  footer?: ReactNode;
  onBack?: () => void;
}

/** The frame of every screen: safe areas, status bar, header, connection banner and keyboard. */
export function Screen({
  title,
  actions,
  isTab,
  isScrollable,
  isLive,
  backdrop,
  footer,
  onBack,
  children,
}: ScreenProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { isDark } = useTheme();
  const insets = useSafeAreaInsets();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const Body = isScrollable ? ScrollableBody : FixedBody;

  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      {isFocused && <StatusBar style={isDark ? 'light' : 'dark'} />}
      {backdrop}
      {title !== undefined && (
        <Row gap="xs" style={styles.header}>
          {!isTab && (
            <IconButton
              icon={ChevronLeft}
              isDirectional
              tone="plain"
              label={t('common.back')}
              onPress={onBack ?? (() => navigation.goBack())}
              style={styles.backButton}
            />
          )}
          <Column isFlexible>
            {typeof title === 'string' ? (
              <Text
                role="heading"
                variant={isTab ? 'title' : 'heading'}
                numberOfLines={1}
                maxFontSizeMultiplier={1.4}
              >
                {title}
              </Text>
            ) : (
              title
            )}
          </Column>
          {actions}
        </Row>
      )}
      {title !== undefined && <ConnectionBanner isLive={isLive} />}
      <Body bottomInset={isTab ? 0 : insets.bottom} footer={footer}>
        {children}
      </Body>
    </View>
  );
}
