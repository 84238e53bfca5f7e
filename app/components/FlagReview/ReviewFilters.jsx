import { useTranslation } from 'react-i18next';
import { useReviewReasons } from '../../queries/review';
import { reasonInBrief } from '../../utils/reviewEntries';
import { Filter, FilterChoices } from '../Filters/Filter';
import { LocationPicker, PersonPicker, RangePicker } from '../Filters/pickers';
import { PillRow } from '../Filters/Pill';

/** Offers only the reasons that the other filters leave. */
function ReasonPicker({ filter, filters }) {
  const { t } = useTranslation();
  const query = useReviewReasons({ ...filters, reason: undefined });
  const options = query.data?.items.map(({ reason, count }) => ({
    value: reason,
    label: reasonInBrief(reason),
    hint: t('review.entries', { count }),
  }));
  return <FilterChoices filter={filter} query={query} options={options} />;
}

const PICKERS = { reason: ReasonPicker, location: LocationPicker, person: PersonPicker, date: RangePicker };

export function ReviewFilters({ review: { choices, filters, choose } }) {
  return (
    <PillRow>
      {Object.entries(PICKERS).map(([name, Picker]) => (
        <Filter
          key={name}
          name={name}
          choice={choices[name]}
          onChange={(choice) => choose({ [name]: choice })}
          Picker={Picker}
          filters={filters}
        />
      ))}
    </PillRow>
  );
}
