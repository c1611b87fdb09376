import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { LinearGradient } from 'expo-linear-gradient';
import Dices from 'lucide-react-native/icons/dices';
import Flag from 'lucide-react-native/icons/flag';

import { ludoRoutes } from '@diwan/contract';

import { hasErrorCode, useApiQuery } from '../../api';
import {
  Column,
  EmptyState,
  IconButton,
  QueryView,
  Scene,
  Screen,
  Skeleton,
  useAsyncAction,
  useConfirm,
} from '../../components';
import { useTranslation } from '../../locale';
import type { ScreenProps } from '../../navigation/AppFeature';
import { addOpacity, DarkTheme, useTheme } from '../../theme';
import { SoundButton } from '../games';
import { Lobby } from './Lobby';
import { changeMatch, getOwnStatus } from './queries';
import { RulesButton } from './RulesButton';
import { Table } from './table/Table';

function Backdrop(): ReactElement {
  const { roomTint } = useTheme();
  const edgeColor = addOpacity(roomTint, 0.88);
  return (
    <>
      <Scene name="kilim" />
      <LinearGradient
        colors={[edgeColor, addOpacity(roomTint, 0.5), edgeColor]}
        style={StyleSheet.absoluteFill}
      />
    </>
  );
}

function MatchSkeleton(): ReactElement {
  const { radius } = useTheme();
  return (
    <Column isFlexible gap="sm" padding="md" justify="center">
      <Skeleton height={52} radius={radius.input} />
      <Skeleton height={280} radius={radius.card} />
      <Skeleton height={52} radius={radius.input} />
    </Column>
  );
}

function ResignButton({ matchId }: { matchId: string }): ReactElement {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const [resignMatch] = useAsyncAction(async () => {
    const isConfirmed = await confirm({
      icon: Flag,
      title: t('ludo.resign.title'),
      message: t('ludo.resign.message'),
      confirmLabel: t('ludo.resign.action'),
      isDestructive: true,
    });
    if (isConfirmed) await changeMatch('leave', matchId);
  });
  return (
    <IconButton
      icon={Flag}
      tone="glass"
      label={t('ludo.resign.action')}
      onPress={() => resignMatch()}
    />
  );
}

export function MatchScreen({ route, navigation }: ScreenProps<'LudoMatch'>): ReactElement {
  const { t } = useTranslation();
  const { matchId } = route.params;
  const query = useApiQuery(ludoRoutes.get, { params: { matchId } });
  const canResign = query.data?.state === 'playing' && getOwnStatus(query.data) === 'joined';

  const actions = (
    <>
      <SoundButton />
      <RulesButton tone="glass" />
      {canResign && <ResignButton matchId={matchId} />}
    </>
  );
  return (
    <DarkTheme>
      <Screen isLive title={t('ludo.title')} actions={actions} backdrop={<Backdrop />}>
        {hasErrorCode(query.error, 'NOT_FOUND') ? (
          <EmptyState
            icon={Dices}
            title={t('ludo.closed.title')}
            message={t('ludo.closed.message')}
            action={{
              label: t('ludo.closed.action'),
              onPress: () => navigation.replace('LudoInvite'),
            }}
          />
        ) : (
          <QueryView query={query} skeleton={<MatchSkeleton />}>
            {match =>
              match.position ? (
                <Table key={match.id} match={match} fetchedPosition={match.position} />
              ) : (
                <Lobby match={match} />
              )
            }
          </QueryView>
        )}
      </Screen>
    </DarkTheme>
  );
}
