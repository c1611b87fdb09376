import { useState, type ReactElement } from 'react';

import { useIsFocused } from '@react-navigation/native';

import type { UserSummary } from '@diwan/contract';

import { BottomSheet } from '../../../components';
import { useTranslation } from '../../../locale';
import type { ScreenProps } from '../../../navigation/AppFeature';
import { DarkTheme } from '../../../theme';
import { useBlockUser } from '../../people';
import { ReportForm } from './ReportForm';
import { ReportReceipt } from './ReportReceipt';

const DARK_ROUTE_NAMES: (string | undefined)[] = ['VoiceRoom', 'StoryViewer'];

function ReportSheet({ navigation, route }: ScreenProps<'Report'>): ReactElement {
  const { t } = useTranslation();
  const isFocused = useIsFocused();
  const blockUser = useBlockUser();
  const [receipt, setReceipt] = useState<{ author: UserSummary | null }>();
  const title = t(`safety.report.titles.${route.params.targetType}`);

  function closeSheet(): void {
    // The sheet also asks to close when this screen loses focus.
    if (navigation.isFocused()) navigation.goBack();
  }

  return (
    <BottomSheet
      isOpen={isFocused}
      onClose={closeSheet}
      title={receipt ? undefined : title}
      label={title}
    >
      {receipt ? (
        <ReportReceipt
          author={receipt.author}
          onClose={closeSheet}
          onBlock={author => {
            closeSheet();
            void blockUser(author);
          }}
        />
      ) : (
        <ReportForm {...route.params} onSent={setReceipt} />
      )}
    </BottomSheet>
  );
}

export function ReportScreen(props: ScreenProps<'Report'>): ReactElement {
  const [isOverDarkScreen] = useState(() =>
    DARK_ROUTE_NAMES.includes(props.navigation.getState().routes.at(-2)?.name),
  );
  const sheet = <ReportSheet {...props} />;
  return isOverDarkScreen ? <DarkTheme>{sheet}</DarkTheme> : sheet;
}
