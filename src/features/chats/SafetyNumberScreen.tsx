import type { ReactElement } from 'react';

import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import ShieldCheck from 'lucide-react-native/icons/shield-check';

import { computeSafetyNumber, type ConversationPeer } from '@diwan/contract';

import {
  Avatar,
  Card,
  Column,
  Icon,
  Note,
  QueryView,
  Row,
  Screen,
  Section,
  SwitchRow,
  Text,
  useAsyncAction,
} from '../../components';
import { useTranslation } from '../../locale';
import type { ScreenProps } from '../../navigation/AppFeature';
import { getPlatform } from '../../platform';
import { useOwnProfile } from '../../store';
import { MissingKeyPrompt, useHasCurrentKey } from '../keys';
import { useConversation, usePeerName } from './conversations';
import { hasKeyChanged, useKeyPin } from './keyPins';
import { acceptPeerKey } from './messageOutbox';
import { PeerAvatar } from './PeerAvatar';
import { useStyles } from './SafetyNumberScreen.styles';

const GROUPS_PER_ROW = 4;
const ROW_START_INDEXES = [0, 4, 8];

function SafetyNumber({ peer }: { peer: ConversationPeer }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const profile = useOwnProfile();
  const { displayName: name } = usePeerName(peer);
  const pin = useKeyPin(peer);
  const isChanged = hasKeyChanged(pin, peer);
  const isVerified = !isChanged && pin?.isVerified === true;
  const [setVerified] = useAsyncAction((isOn: boolean) =>
    acceptPeerKey(profile.id, peer, { isVerified: isOn }),
  );
  const groups = computeSafetyNumber(getPlatform().sodium, [
    { userId: profile.id, publicKey: profile.publicKey },
    { userId: peer.id, publicKey: peer.publicKey },
  ]);

  return (
    <>
      <Card gap="lg" padding="md">
        <Row gap="lg" justify="center">
          <Avatar user={profile} size={56} />
          <Icon
            icon={isVerified ? ShieldCheck : ShieldAlert}
            size={28}
            color={isVerified ? 'success' : 'textMuted'}
          />
          <PeerAvatar peer={peer} size={56} />
        </Row>
        <Column gap="sm" testID="safetyNumber">
          {ROW_START_INDEXES.map(startIndex => (
            <Row key={startIndex} style={styles.groupRow}>
              {groups.slice(startIndex, startIndex + GROUPS_PER_ROW).map((group, index) => (
                <Text
                  key={index}
                  weight="bold"
                  align="center"
                  maxFontSizeMultiplier={1.2}
                  style={styles.group}
                >
                  {group}
                </Text>
              ))}
            </Row>
          ))}
        </Column>
      </Card>
      {isChanged && (
        <Note
          icon={ShieldAlert}
          title={t('chats.keyChange.title')}
          message={t('chats.keyChange.message', { name })}
        />
      )}
      <Text color="textMuted" align="center">
        {t('chats.safetyNumber.explanation', { name })}
      </Text>
      <Section>
        <SwitchRow
          icon={ShieldCheck}
          label={t('chats.safetyNumber.match')}
          isOn={isVerified}
          onChange={setVerified}
        />
      </Section>
    </>
  );
}

export function SafetyNumberScreen({ route }: ScreenProps<'SafetyNumber'>): ReactElement {
  const { t } = useTranslation();
  const { query } = useConversation(route.params);
  const hasCurrentKey = useHasCurrentKey();

  // A number built on a key that this device does not hold would prove nothing.
  return (
    <Screen title={t('chats.safetyNumber.title')} isScrollable={hasCurrentKey}>
      {hasCurrentKey === false && <MissingKeyPrompt />}
      {hasCurrentKey && (
        <QueryView query={query}>
          {conversation => conversation.peer && <SafetyNumber peer={conversation.peer} />}
        </QueryView>
      )}
    </Screen>
  );
}
