import { useTranslation } from 'react-i18next';
import { useCompanyGroups } from '../../queries/companyDay';
import { Loaded, Panel, Row } from '../common';
import { FilterChoices } from '../Filters/Filter';

const WORTH_NAMING = ['late', 'stillIn', 'absent', 'notInYet', 'leave', 'sick'];

/** Each location or department as a choice, with its counts in words. The other filter applies, and its own does not. */
function useGroups(by, { date, locationId, department }) {
  const { t } = useTranslation();
  const query = useCompanyGroups(by, by === 'location' ? { date, department } : { date, locationId });
  const options = query.data?.items.map(({ value, name, counts }) => ({
    value,
    label: name ?? t(`desk.day.without.${by}`),
    present: t('desk.day.presentOf', counts),
    others: WORTH_NAMING.filter((state) => counts[state] > 0)
      .map((state) => `${counts[state]} ${t(`desk.day.states.${state}`).toLowerCase()}`)
      .join(' · '),
  }));
  return { query, options };
}

export function GroupPicker({ filter, by, filters }) {
  const { query, options = [] } = useGroups(by, filters);
  const choices = options
    .filter(({ value }) => value !== null)
    .map(({ value, label, present, others }) => ({
      value,
      label,
      hint: [present, others].filter(Boolean).join(' · '),
    }));
  return <FilterChoices filter={filter} query={query} options={choices} />;
}

export function GroupPanel({ by, filters, onChoose }) {
  const { t } = useTranslation();
  const { query, options } = useGroups(by, filters);
  return (
    <Loaded query={query}>
      {() =>
        options.length > 0 && (
          <Panel
            rows
            icon={by === 'location' ? 'location-outline' : 'business-outline'}
            title={t(`desk.day.by.${by}`)}
          >
            {options.map(({ value, label, present, others }) => (
              <Row
                key={String(value)}
                title={label}
                subtitle={others}
                value={present}
                onPress={value === null ? undefined : () => onChoose({ value, label })}
              />
            ))}
          </Panel>
        )
      }
    </Loaded>
  );
}
