import type { ReactElement, ReactNode } from 'react';

import { useNavigation } from '@react-navigation/native';

import type { Person } from '@diwan/contract';

import { UserRow } from '../../components';
import { FollowButton } from './FollowButton';

/** Opens the profile, and ends in a follow button unless `trailing` is given. */
export function PersonRow({
  person,
  trailing = <FollowButton userId={person.id} person={person} />,
}: {
  person: Person;
  trailing?: ReactNode;
}): ReactElement {
  const navigation = useNavigation();
  return (
    <UserRow
      user={person}
      trailing={trailing}
      onPress={() => navigation.navigate('Profile', { userId: person.id })}
    />
  );
}
