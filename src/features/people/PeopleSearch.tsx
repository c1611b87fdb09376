import { useState, type ReactElement, type ReactNode } from 'react';

import SearchX from 'lucide-react-native/icons/search-x';
import UserSearch from 'lucide-react-native/icons/user-search';

import { peopleRoutes, type Person } from '@diwan/contract';

import { usePagedQuery } from '../../api';
import {
  Column,
  EmptyState,
  PagedList,
  SearchField,
  Text,
  useDebouncedValue,
  UserRow,
} from '../../components';
import { useTranslation } from '../../locale';
import { useAccount } from '../../store';
import { useTheme } from '../../theme';

interface PeopleSearchProps {
  renderTrailing?: (user: Person) => ReactNode;
  onPressUser?: (user: Person) => void;
  /** Shown above the followed members, while the field is empty. */
  header?: ReactNode;
  /** Adds the screen margin. A sheet has its own. */
  isInset?: boolean;
  autoFocus?: boolean;
}

/** Fills its parent, and lists the followed members until the member types. */
export function PeopleSearch({
  renderTrailing,
  onPressUser,
  header,
  isInset,
  autoFocus,
}: PeopleSearchProps): ReactElement {
  const { t } = useTranslation();
  const { spacing } = useTheme();
  const userId = useAccount().id;
  const [input, setInput] = useState('');
  const text = useDebouncedValue(input.trim());
  const isSearching = text !== '';
  const following = usePagedQuery(peopleRoutes.listFollowing, { params: { userId }, query: {} });
  const results = usePagedQuery(
    peopleRoutes.searchPeople,
    isSearching ? { query: { text } } : null,
  );
  const insetStyle = isInset && { paddingHorizontal: spacing.md };

  const idleHeader = (
    <Column gap="sm">
      {header}
      {Boolean(following.items?.length) && (
        <Text
          role="heading"
          variant="subheading"
          style={[insetStyle, { paddingVertical: spacing.xs }]}
        >
          {t('people.search.followed')}
        </Text>
      )}
    </Column>
  );
  const noResults = (
    <EmptyState
      icon={SearchX}
      title={t('people.search.noResults')}
      message={t('people.search.noResultsMessage')}
    />
  );
  const prompt = <EmptyState icon={UserSearch} title={t('people.search.hint')} />;

  return (
    <Column gap="sm" isFlexible>
      <Column style={insetStyle}>
        <SearchField
          label={t('people.search.label')}
          value={input}
          onChangeText={setInput}
          autoFocus={autoFocus}
        />
      </Column>
      <PagedList
        key={text}
        query={isSearching ? results : following}
        keyExtractor={person => person.id}
        keyboardDismissMode="on-drag"
        ListHeaderComponent={isSearching ? null : idleHeader}
        emptyState={isSearching ? noResults : prompt}
        renderItem={({ item }) => (
          <UserRow
            user={item}
            isFlush={!isInset}
            trailing={renderTrailing?.(item)}
            onPress={onPressUser && (() => onPressUser(item))}
          />
        )}
      />
    </Column>
  );
}
