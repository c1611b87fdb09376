import type { PropsWithChildren, ReactElement } from 'react';

import { PortalProvider } from '@gorhom/portal';
import { DefaultTheme, NavigationContainer } from '@react-navigation/native';

import { BehindSheets, ConfirmSheetHost } from '../components';
import { useTranslation } from '../locale';
import { AccountContext, useSessionStore } from '../store';
import { useTheme } from '../theme';
import { MemberRuntime } from './MemberRuntime';
import { RootNavigator } from './RootNavigator';
import { LINKING } from './screens';

export function AppNavigation({ children }: PropsWithChildren): ReactElement {
  const { t } = useTranslation();
  const { color, isDark, isRtl } = useTheme();
  const account = useSessionStore(state => state.session?.account ?? null);
  const navigationTheme = {
    ...DefaultTheme,
    dark: isDark,
    colors: { ...DefaultTheme.colors, background: color.background, card: color.background },
  };

  return (
    <AccountContext value={account}>
      <NavigationContainer
        theme={navigationTheme}
        direction={isRtl ? 'rtl' : 'ltr'}
        linking={LINKING}
        documentTitle={{ formatter: () => t('common.appName') }}
      >
        <PortalProvider>
          <BehindSheets>
            <RootNavigator account={account} />
          </BehindSheets>
          {account?.profile && <MemberRuntime userId={account.id} />}
          {children}
          <ConfirmSheetHost />
        </PortalProvider>
      </NavigationContainer>
    </AccountContext>
  );
}
