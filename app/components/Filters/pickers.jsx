import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { formatDateRange } from '../../../rules/writtenDate.js';
import { useSearch } from '../../hooks/common/useSearch';
import { useEmployeeMatches } from '../../queries/employees';
import { useLocationOptions } from '../../queries/places';
import { isRange, toDay } from '../../utils/dates';
import { Button, SearchBox, Sheet } from '../common';
import { DayRange } from './DayBoxes';
import { FilterChoices } from './Filter';

export function LocationPicker({ filter }) {
  const query = useLocationOptions(filter.choice?.value);
  return <FilterChoices filter={filter} query={query} options={query.options} />;
}

export function PersonPicker({ filter }) {
  const { t } = useTranslation();
  const search = useSearch();
  const query = useEmployeeMatches(search.term);
  const options = query.data?.items.map(({ id, fullName, department }) => ({
    value: id,
    label: fullName,
    hint: department,
  }));
  const header = (
    <SearchBox value={search.text} onChangeText={search.onChangeText} placeholder={t('directory.search')} />
  );
  return <FilterChoices filter={filter} query={query} options={options} header={header} />;
}

export const rangeChoice = ({ from, to }) => ({ value: { from, to }, label: formatDateRange(from, to) });

export function RangePicker({ filter: { title, any, choice, onChange, close } }) {
  const { t } = useTranslation();
  const [range, setRange] = useState(choice?.value ?? { from: toDay(), to: toDay() });
  const choose = (chosen) => {
    close();
    onChange(chosen);
  };
  return (
    <Sheet visible title={title} onClose={close}>
      <DayRange range={range} onChange={setRange} />
      <Button
        title={t('desk.filters.showDates')}
        disabled={!isRange(range)}
        onPress={() => choose(rangeChoice(range))}
      />
      <Button variant="outline" title={any} onPress={() => choose(null)} />
    </Sheet>
  );
}
