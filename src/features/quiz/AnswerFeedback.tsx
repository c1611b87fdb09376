import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo } from 'react-native';

import type { QuizAnswer } from '@diwan/contract';

import { Column, Row, Text } from '../../components';
import { useTranslation } from '../../locale';
import { useStyles } from './Quiz.styles';
import { isAnsweredCorrectly } from './useQuizGame';

export function AnswerFeedback({ answer }: { answer: QuizAnswer }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const isCorrect = isAnsweredCorrectly({ answer });
  const mistake = answer.chosenOptionIndex === null ? 'timeout' : 'wrong';
  const verdict = t(`quiz.verdict.${isCorrect ? 'correct' : mistake}`);

  useEffect(
    () => AccessibilityInfo.announceForAccessibility(`${verdict}. ${answer.explanation}`),
    [answer.explanation, verdict],
  );

  return (
    <Column accessible padding="sm" style={styles.panel}>
      <Row justify="space-between">
        <Text variant="subheading" color={isCorrect ? 'success' : 'danger'}>
          {verdict}
        </Text>
        {isCorrect && (
          <Text variant="subheading" color="gold">
            {t('quiz.gain', { value: answer.score })}
          </Text>
        )}
      </Row>
      <Text variant="label" color="onArt">
        {answer.explanation}
      </Text>
    </Column>
  );
}
