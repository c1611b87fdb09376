import type { ReactElement } from 'react';

import { useTranslation } from '../../locale';
import { Column } from '../atoms/Stack';
import { BottomSheet, type SheetProps } from './BottomSheet';
import { ListRow, type ListRowProps } from './ListRow';

export interface SheetAction extends Pick<
  ListRowProps,
  'label' | 'icon' | 'description' | 'isDestructive'
> {
  onPress: () => unknown;
}

interface ActionSheetProps extends SheetProps {
  title?: string;
  /** A `false` entry is left out, so a caller can write `isOwn && { ... }`. */
  actions: (SheetAction | false)[];
}

/** A menu. It closes when an action is chosen. */
export function ActionSheet({ actions, ...sheetProps }: ActionSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <BottomSheet {...sheetProps} label={t('common.more')}>
      <Column>
        {actions.map(
          action =>
            action && (
              <ListRow
                key={action.label}
                {...action}
                isFlush
                onPress={() => {
                  sheetProps.onClose();
                  action.onPress();
                }}
              />
            ),
        )}
      </Column>
    </BottomSheet>
  );
}
