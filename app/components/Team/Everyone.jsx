import { useTranslation } from 'react-i18next';
import { useDirectory } from '../../hooks/useDirectory';
import { PagedList, SearchBox } from '../common';
import { PersonCard } from './PersonCard';

/** How HR finds anyone's requests, such as approved leave that must be cancelled. */
export function Everyone() {
  const { t } = useTranslation();
  const { search, query } = useDirectory();
  return (
    <PagedList
      query={query}
      header={
        <SearchBox
          value={search.text}
          onChangeText={search.onChangeText}
          placeholder={t('requests.team.search')}
        />
      }
      renderItem={(employee) => <PersonCard employee={employee} />}
      empty={{ icon: 'search', title: t('requests.team.noMatch'), message: t('requests.team.noMatchHint') }}
    />
  );
}
