import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { READABLE, SPACE } from '../../constants/theme';
import { useDirectory } from '../../hooks/useDirectory';
import { Chip, Monogram, PagedList, Panel, Row, SearchBox, Stack } from '../common';

function PersonCard({ person, onChoose }) {
  const { t } = useTranslation();
  const job = [person.position, person.department].filter(Boolean).join(' · ');
  const mode = t(`common.workMode.${person.workMode}`);
  const inactive = person.active === false && t('directory.inactive');
  const spoken = [person.fullName, job, mode, inactive].filter(Boolean).join(', ');

  return (
    <Panel rows>
      <Row
        accessible
        aria-label={spoken}
        label={spoken}
        left={<Monogram name={person.fullName} size={44} />}
        title={person.fullName}
        subtitle={job}
        onPress={onChoose && (() => onChoose(person))}
      >
        <Stack row wrap gap="xs" style={{ marginTop: SPACE.xs }}>
          <Chip label={mode} tone={person.workMode === 'operational' ? 'info' : 'neutral'} />
          {person.employeeNo ? <Chip label={person.employeeNo} /> : null}
          {inactive && <Chip label={inactive} tone="error" />}
        </Stack>
      </Row>
    </Panel>
  );
}

/** Everyone in the company under a search box. With `onChoose(person)` the rows can be tapped. */
export function PeopleList({ onChoose }) {
  const { t } = useTranslation();
  const { search, query } = useDirectory();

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
        renderItem={(person) => <PersonCard person={person} onChoose={onChoose} />}
        empty={{ icon: 'search', title: t('directory.nobody'), message: t('directory.nobodyWhy') }}
      />
    </>
  );
}
