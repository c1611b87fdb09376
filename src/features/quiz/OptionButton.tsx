import type { ReactElement } from 'react';

import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';

import { Icon, Pressable, Text } from '../../components';
import { useTranslation } from '../../locale';
import { useStyles } from './Quiz.styles';
import type { QuizTurn } from './useQuizGame';

interface OptionButtonProps {
  turn: QuizTurn;
  index: number;
  isPaused: boolean;
  onPress: () => void;
}

export function getVerdict({ answer }: QuizTurn, index: number): 'correct' | 'wrong' | undefined {
  if (index === answer?.correctOptionIndex) return 'correct';
  return index === answer?.chosenOptionIndex ? 'wrong' : undefined;
}

export function OptionButton({ turn, index, isPaused, onPress }: OptionButtonProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const text = turn.question.options[index]!;
  const verdict = getVerdict(turn, index);
  const isPressed = turn.pressedOptionIndex === index;
  const isClosed = turn.pressedOptionIndex !== undefined;
  const neutralColor = isClosed && !isPressed ? 'textMuted' : 'text';

  return (
    <Pressable
      label={verdict ? `${text}, ${t(`quiz.verdict.${verdict}`)}` : text}
      disabled={isPaused && !isClosed}
      onPress={isClosed ? undefined : onPress}
      style={[
        styles.option,
        isPressed && styles.pressedOption,
        verdict && styles[`${verdict}Option`],
      ]}
    >
      <Text
        weight={verdict ? 'bold' : 'medium'}
        color={verdict ? 'background' : neutralColor}
        style={styles.optionText}
      >
        {text}
      </Text>
      {verdict && <Icon icon={verdict === 'correct' ? CircleCheck : CircleX} color="background" />}
    </Pressable>
  );
}
