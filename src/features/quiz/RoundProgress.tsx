import type { ReactElement } from 'react';
import { View } from 'react-native';

import { QUIZ_QUESTION_COUNT } from '@diwan/contract';

import { Row } from '../../components';
import { useStyles } from './Quiz.styles';
import { isAnsweredCorrectly, type QuizTurn } from './useQuizGame';

function getStepStyleName(turn: QuizTurn): 'currentStep' | 'correctStep' | 'wrongStep' {
  if (!turn.answer) return 'currentStep';
  return isAnsweredCorrectly(turn) ? 'correctStep' : 'wrongStep';
}

export function RoundProgress({ turns }: { turns: QuizTurn[] }): ReactElement {
  const styles = useStyles();
  return (
    <Row aria-hidden gap="xxs">
      {Array.from({ length: QUIZ_QUESTION_COUNT }, (_, index) => {
        const turn = turns[index];
        return <View key={index} style={[styles.step, turn && styles[getStepStyleName(turn)]]} />;
      })}
    </Row>
  );
}
