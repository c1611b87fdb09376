import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useNavigation } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import Play from 'lucide-react-native/icons/play';

import { Button, Column, Row, Scene, Screen } from '../../components';
import { useTranslation } from '../../locale';
import { DarkTheme, useTheme } from '../../theme';
import { LudoLogo, OpenMatches } from '../ludo';
import { LuckyWheelRow, PointsButton } from '../rewards';
import { AdCard } from '../shop';
import { SnakeBanner, TopSnakesCard } from '../snake';
import { GameTile } from './GameTile';
import { useStyles } from './PlayScreen.styles';

const LUDO_GRADIENT = ['#e5506a', '#a81f3d'] as const;

export function PlayScreen(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { color } = useTheme();
  const navigation = useNavigation();

  return (
    <Screen isTab isScrollable title={t('common.tabs.PlayTab')} actions={<PointsButton />}>
      <Column gap="sm">
        <OpenMatches />
        <SnakeBanner>
          <DarkTheme>
            <Button
              label={t('snake.play')}
              icon={Play}
              tone="inverse"
              size="small"
              onPress={() => navigation.navigate('SnakeArena')}
              style={styles.playButton}
            />
          </DarkTheme>
        </SnakeBanner>
        <Row gap="sm" align="stretch">
          <GameTile
            title={t('ludo.title')}
            tagline={t('ludo.tagline')}
            onPress={() => navigation.navigate('LudoInvite')}
          >
            <LinearGradient colors={LUDO_GRADIENT} style={StyleSheet.absoluteFill} />
            <View style={styles.ludoArt}>
              <LudoLogo size={88} />
            </View>
          </GameTile>
          <GameTile
            title={t('play.quiz.title')}
            tagline={t('play.quiz.tagline')}
            onPress={() => navigation.navigate('Quiz')}
          >
            <Scene name="citadel" />
            <LinearGradient
              colors={['transparent', color.scrim, color.scrim]}
              locations={[0.25, 0.65, 1]}
              style={StyleSheet.absoluteFill}
            />
          </GameTile>
        </Row>
        <LuckyWheelRow />
        <TopSnakesCard />
        <AdCard placement="play" />
      </Column>
    </Screen>
  );
}
