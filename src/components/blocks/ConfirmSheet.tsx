import type { ReactElement } from 'react';

import type { LucideIcon } from 'lucide-react-native';
import { ThemeProvider } from 'styled-components/native';
import { create } from 'zustand';

import { useTranslation } from '../../locale';
import { useTheme, type Theme } from '../../theme';
import { Button } from '../atoms/Button';
import { Column } from '../atoms/Stack';
import { Text } from '../atoms/Text';
import { BottomSheet } from './BottomSheet';
import { Illustration } from './Illustration';

export interface Confirmation {
  title: string;
  /** Names the consequence. */
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  icon?: LucideIcon;
  isDestructive?: boolean;
}

interface ConfirmState {
  isOpen: boolean;
  request?: Confirmation & { theme: Theme; resolve: (isConfirmed: boolean) => void };
}

const useConfirmStore = create<ConfirmState>(() => ({ isOpen: false }));

function answerRequest(isConfirmed: boolean): void {
  useConfirmStore.getState().request?.resolve(isConfirmed);
  useConfirmStore.setState({ isOpen: false });
}

/** Returns a function that asks in a sheet, and resolves to true when the member confirms. */
export function useConfirm(): (confirmation: Confirmation) => Promise<boolean> {
  const theme = useTheme();
  return confirmation =>
    new Promise(resolve => {
      useConfirmStore.getState().request?.resolve(false);
      useConfirmStore.setState({ isOpen: true, request: { ...confirmation, theme, resolve } });
    });
}

export function ConfirmSheetHost(): ReactElement | null {
  const { t } = useTranslation();
  const { isOpen, request } = useConfirmStore();
  if (!request) return null;

  return (
    <ThemeProvider theme={request.theme}>
      <BottomSheet isOpen={isOpen} onClose={() => answerRequest(false)} label={request.title}>
        {request.icon && <Illustration icon={request.icon} size={104} />}
        <Column gap="xs">
          <Text role="heading" variant="heading" align="center">
            {request.title}
          </Text>
          <Text color="textMuted" align="center">
            {request.message}
          </Text>
        </Column>
        <Column gap="xs">
          <Button
            label={request.confirmLabel}
            tone={request.isDestructive ? 'danger' : 'primary'}
            onPress={() => answerRequest(true)}
          />
          <Button
            label={request.cancelLabel ?? t('common.cancel')}
            tone="secondary"
            onPress={() => answerRequest(false)}
          />
        </Column>
      </BottomSheet>
    </ThemeProvider>
  );
}
