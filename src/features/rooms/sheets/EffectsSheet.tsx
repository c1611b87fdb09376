import type { ReactElement } from 'react';

import {
  canModerateRoom,
  REACTIONS,
  ROOM_EFFECTS,
  roomCommands,
  type Reaction,
  type RoomEffect,
} from '@diwan/contract';

import { BottomSheet, playTapHaptic, Pressable, Row, Text } from '../../../components';
import { useTranslation } from '../../../locale';
import { EFFECT_PARTICLES, ParticleGlyph } from '../../roomEffects';
import { runRoomCommand } from '../session/roomActions';
import { selectOwnRole, useRoomStore } from '../session/roomStore';
import { ActionTile } from './ActionTile';
import { useStyles } from './EffectsSheet.styles';
import { closeRoomSheet, useRoomSheet } from './roomSheetStore';

function sendReaction(reaction: Reaction): void {
  closeRoomSheet();
  playTapHaptic();
  void runRoomCommand(roomCommands.react, { reaction });
}

function triggerEffect(effect: RoomEffect): void {
  closeRoomSheet();
  void runRoomCommand(roomCommands.triggerEffect, { effect });
}

export function EffectsSheet(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const canModerate = canModerateRoom(useRoomStore(selectOwnRole));

  return (
    <BottomSheet {...useRoomSheet('effects')} title={t('rooms.reactions')}>
      <Row gap="xs" style={styles.grid}>
        {REACTIONS.map(reaction => (
          <Pressable
            key={reaction}
            label={reaction}
            onPress={() => sendReaction(reaction)}
            style={styles.reaction}
          >
            <Text align="center" allowFontScaling={false} style={styles.emoji}>
              {reaction}
            </Text>
          </Pressable>
        ))}
      </Row>
      {canModerate && (
        <Text role="heading" variant="subheading">
          {t('rooms.effects.title')}
        </Text>
      )}
      {canModerate && (
        <Row gap="xs" align="stretch" style={styles.grid}>
          {ROOM_EFFECTS.map(effect => (
            <ActionTile
              key={effect}
              label={t(`rooms.effects.${effect}`)}
              onPress={() => triggerEffect(effect)}
              style={styles.effect}
            >
              <Row aria-hidden gap="xxs">
                {EFFECT_PARTICLES[effect].colors.map((color, index) => (
                  <ParticleGlyph
                    key={color}
                    shape={EFFECT_PARTICLES[effect].shape}
                    color={color}
                    size={index === 1 ? 26 : 18}
                  />
                ))}
              </Row>
            </ActionTile>
          ))}
        </Row>
      )}
    </BottomSheet>
  );
}
