import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { READABLE, SPACE } from '../../constants/theme';
import { useSearch } from '../../hooks/common/useSearch';
import { useEmployeePages } from '../../queries/employees';
import { PagedList, SearchBox } from '../common';
import { DirectoryCard } from './DirectoryCard';

/** Everyone in the company under a search box. With `onChoose(employee)` the rows can be tapped. */
export function PeopleList({ onChoose, chosenId, Card = DirectoryCard }) {
  const { t } = useTranslation();
  const search = useSearch();
  const query = useEmployeePages({ q: search.term || undefined });

  return (
    <>
      <View style={[READABLE, { paddingHorizontal: SPACE.lg, paddingVertical: SPACE.sm }]}>
        <SearchBox
          value={search.text}
          onChangeText={search.onChangeText}
          placeholder={t('directory.search')}
        />
      </View>
      <PagedList
        // Each search starts at the top.
        key={search.term}
        query={query}
        renderItem={(employee) => (
          <Card employee={employee} selected={employee.id === chosenId} onChoose={onChoose} />
        )}
        empty={{ icon: 'search', title: t('directory.nobody'), message: t('directory.nobodyWhy') }}
      />
    </>
  );
}
