import type { ReactElement } from 'react';

import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import Dice6 from 'lucide-react-native/icons/dice-6';
import House from 'lucide-react-native/icons/house';
import Repeat from 'lucide-react-native/icons/repeat';
import Star from 'lucide-react-native/icons/star';
import Swords from 'lucide-react-native/icons/swords';
import Timer from 'lucide-react-native/icons/timer';

import {
  BottomSheet,
  Button,
  Column,
  Icon,
  IconButton,
  Row,
  Text,
  useSheet,
  type ControlTone,
} from '../../components';
import { useTranslation } from '../../locale';

const RULES = [
  ['enter', Dice6],
  ['extraRoll', Repeat],
  ['capture', Swords],
  ['safe', Star],
  ['finish', House],
  ['timer', Timer],
] as const;

export function RulesButton({ tone }: { tone: ControlTone }): ReactElement {
  const { t } = useTranslation();
  const sheet = useSheet();
  return (
    <>
      <IconButton
        icon={CircleQuestionMark}
        tone={tone}
        label={t('ludo.rules.title')}
        onPress={() => sheet.open()}
      />
      <BottomSheet {...sheet.props} title={t('ludo.rules.title')}>
        {RULES.map(([name, icon]) => (
          <Row key={name} gap="sm" align="flex-start">
            <Icon icon={icon} color="accent" />
            <Column isFlexible>
              <Text>{t(`ludo.rules.${name}`)}</Text>
            </Column>
          </Row>
        ))}
        <Button label={t('common.done')} tone="secondary" onPress={sheet.props.onClose} />
      </BottomSheet>
    </>
  );
}
