import type { ReactElement } from 'react';

import { useNavigation } from '@react-navigation/native';
import type { LucideIcon } from 'lucide-react-native';
import Gift from 'lucide-react-native/icons/gift';
import Inbox from 'lucide-react-native/icons/inbox';
import Sparkles from 'lucide-react-native/icons/sparkles';
import UserSearch from 'lucide-react-native/icons/user-search';

import {
  Button,
  Card,
  Column,
  Icon,
  LinkRow,
  Pressable,
  Row,
  Section,
  Text,
} from '../../components';
import { useTranslation } from '../../locale';
import { useOwnProfile } from '../../store';
import { useStyles } from './OwnProfileActions.styles';
import { useStyles as useHeaderStyles } from './ProfileHeader.styles';
import { useShareProfile } from './useShareProfile';

interface TileProps {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
}

function Tile({ icon, label, onPress }: TileProps): ReactElement {
  const styles = useStyles();
  return (
    <Pressable label={label} onPress={onPress} style={styles.tile}>
      <Card gap="xxs" align="center" style={styles.card}>
        <Icon icon={icon} color="accent" />
        <Text variant="label" weight="medium" align="center">
          {label}
        </Text>
      </Card>
    </Pressable>
  );
}

export function OwnProfileActions(): ReactElement {
  const { t } = useTranslation();
  const headerStyles = useHeaderStyles();
  const navigation = useNavigation();
  const profile = useOwnProfile();
  const shareProfile = useShareProfile();

  return (
    <Column gap="sm">
      <Row gap="xs" align="stretch">
        <Button
          label={t('profile.edit')}
          size="small"
          style={headerStyles.button}
          onPress={() => navigation.navigate('EditProfile')}
        />
        <Button
          label={t('common.share')}
          tone="secondary"
          size="small"
          style={headerStyles.button}
          onPress={() => shareProfile(profile)}
        />
      </Row>
      <Row gap="xs" align="stretch">
        <Tile
          icon={Gift}
          label={t('profile.rewards')}
          onPress={() => navigation.navigate('Rewards')}
        />
        <Tile
          icon={Sparkles}
          label={t('profile.inventory')}
          onPress={() => navigation.navigate('Inventory')}
        />
        <Tile
          icon={UserSearch}
          label={t('people.findPeople')}
          onPress={() => navigation.navigate('FindPeople', { action: 'profile' })}
        />
      </Row>
      {profile.role === 'staff' && (
        <Section>
          <LinkRow
            icon={Inbox}
            label={t('safety.review.title')}
            onPress={() => navigation.navigate('ReviewConsole')}
          />
        </Section>
      )}
    </Column>
  );
}
