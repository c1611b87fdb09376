import type { ReactElement } from 'react';

import type { LucideIcon } from 'lucide-react-native';
import Coins from 'lucide-react-native/icons/coins';
import MapIcon from 'lucide-react-native/icons/map';
import Timer from 'lucide-react-native/icons/timer';
import Trophy from 'lucide-react-native/icons/trophy';

import { QUIZ_POINTS_PER_CORRECT_ANSWER, QUIZ_TIME_LIMIT_MS, quizRoutes } from '@diwan/contract';

import { useApiQuery, useIsOffline } from '../../api';
import { Button, Column, Icon, Row, Screen, Text } from '../../components';
import { useTranslation } from '../../locale';
import { useStyles } from './Quiz.styles';
import { QuizBackdrop } from './QuizBackdrop';
import type { QuizGame } from './useQuizGame';

function Fact({ icon, text }: { icon: LucideIcon; text: string }): ReactElement {
  return (
    <Row gap="sm">
      <Icon icon={icon} color="gold" />
      <Column isFlexible>
        <Text variant="label" weight="medium" color="onArt">
          {text}
        </Text>
      </Column>
    </Row>
  );
}

export function QuizIntro({ game }: { game: QuizGame }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const isOffline = useIsOffline();
  const bestScore = useApiQuery(quizRoutes.getMonthlyBest, {}).data?.score;

  return (
    <Screen
      title={t('quiz.title')}
      isLive
      isScrollable
      backdrop={<QuizBackdrop scene="citadel" />}
      footer={
        <Button
          label={t('quiz.start')}
          disabled={isOffline}
          isLoading={game.isLoadingQuestion}
          onPress={game.startRound}
        />
      }
    >
      <Column gap="md" justify="space-between" style={styles.fill}>
        <Text variant="title" color="onArt">
          {t('quiz.intro.headline')}
        </Text>
        <Column gap="sm" padding="md" style={styles.panel}>
          <Fact icon={MapIcon} text={t('quiz.intro.questions')} />
          <Fact icon={Timer} text={t('quiz.intro.time', { seconds: QUIZ_TIME_LIMIT_MS / 1000 })} />
          <Fact
            icon={Coins}
            text={t('quiz.intro.points', { points: QUIZ_POINTS_PER_CORRECT_ANSWER })}
          />
          {typeof bestScore === 'number' && (
            <Fact icon={Trophy} text={t('quiz.intro.best', { score: bestScore })} />
          )}
        </Column>
      </Column>
    </Screen>
  );
}
