import { useState, type ReactElement } from 'react';

import UserSearch from 'lucide-react-native/icons/user-search';

import { reviewRoutes, type ReviewMember } from '@diwan/contract';

import { usePagedQuery } from '../../../api';
import { Column, EmptyState, PagedList, SearchField, useDebouncedValue } from '../../../components';
import { useTranslation } from '../../../locale';
import { MemberRow } from './MemberRow';
import { useStyles } from './review.styles';

export function MemberSearch({
  onSelectMember,
}: {
  onSelectMember: (member: ReviewMember) => void;
}): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const [input, setInput] = useState('');
  const text = useDebouncedValue(input.trim());
  const query = usePagedQuery(reviewRoutes.searchMembers, { query: { text } });
  return (
    <>
      <Column style={styles.controls}>
        <SearchField label={t('safety.review.search')} value={input} onChangeText={setInput} />
      </Column>
      <PagedList
        query={query}
        keyExtractor={member => member.id}
        renderItem={({ item }) => <MemberRow member={item} onSelect={onSelectMember} />}
        emptyState={
          <EmptyState
            icon={UserSearch}
            title={t(text === '' ? 'safety.review.nobodySuspended' : 'safety.review.noMatch')}
            message={t('safety.review.searchHint')}
          />
        }
      />
    </>
  );
}
