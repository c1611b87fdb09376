import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';

import Play from 'lucide-react-native/icons/play';
import Pointer from 'lucide-react-native/icons/pointer';

import { SNAKE_FOOD_SCORES } from '@diwan/contract';

import { Button, Card, Column, Note, Row, Text, type ButtonProps } from '../../components';
import { formatNumber, useTranslation } from '../../locale';
import { FoodImage } from './arena/shapes';
import { TopSnakesCard } from './leaderboard/TopSnakesCard';
import { SnakeBanner } from './SnakeBanner';

const FOOD_KINDS = ['fruit', 'star'] as const;

export function StartPanel({
  playButton,
}: {
  playButton: Omit<ButtonProps, 'label'>;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <ScrollView>
        <Column gap="sm" padding="md">
          <SnakeBanner />
          <Row gap="sm" align="stretch">
            {FOOD_KINDS.map(kind => (
              <Card key={kind} isFlexible padding="sm" align="center">
                <FoodImage kind={kind} size={44} />
                <Text variant="subheading">{`+${formatNumber(SNAKE_FOOD_SCORES[kind])}`}</Text>
                <Text variant="label" color="textMuted" align="center">
                  {t(`snake.guide.${kind}`)}
                </Text>
              </Card>
            ))}
          </Row>
          <Note icon={Pointer} message={t('snake.guide.rules')} />
          <TopSnakesCard />
        </Column>
      </ScrollView>
      <Column padding="md">
        <Button {...playButton} icon={Play} label={t('snake.play')} />
      </Column>
    </>
  );
}
