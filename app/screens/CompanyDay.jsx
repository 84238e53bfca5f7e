import { useTranslation } from 'react-i18next';
import { ListAndDetail, PagedList, Panel, Screen, Stack } from '../components/common';
import { GroupPanel, GroupPicker } from '../components/CompanyDay/Groups';
import { PersonOfDay } from '../components/CompanyDay/PersonOfDay';
import { StateCounts } from '../components/CompanyDay/StateCounts';
import { DayStepper } from '../components/Filters/DayBoxes';
import { Filter } from '../components/Filters/Filter';
import { PillRow } from '../components/Filters/Pill';
import { useCompanyDay } from '../hooks/desk/useCompanyDay';
import { longDayOf } from '../utils/dates';
import { AttendanceHistory } from './AttendanceHistory';

const GROUPINGS = ['location', 'department'];

const idOf = ({ employee }) => employee.id;

/** Who is in, late or away on any date. `state` opens it on one count's people. */
export function CompanyDay({ route }) {
  const { t } = useTranslation();
  const view = useCompanyDay(route.params?.state);
  const { pane, choices, filters, overview, choose } = view;

  const header = (
    <Stack gap="sm">
      <DayStepper day={view.day} onChange={view.setDay} />
      <PillRow>
        {GROUPINGS.map((by) => (
          <Filter
            key={by}
            name={by}
            choice={choices[by]}
            onChange={(choice) => choose({ [by]: choice })}
            Picker={GroupPicker}
            by={by}
            filters={filters}
          />
        ))}
      </PillRow>
      {overview && (
        <Panel
          rows
          title={longDayOf(overview.date)}
          subtitle={t('desk.day.people', { count: overview.counts.total })}
        >
          <StateCounts overview={overview} chosen={choices.state} onChoose={view.toggleState} />
        </Panel>
      )}
    </Stack>
  );
  const breakdown = (
    <Screen>
      {GROUPINGS.map((by) => (
        <GroupPanel key={by} by={by} filters={filters} onChoose={(choice) => choose({ [by]: choice })} />
      ))}
    </Screen>
  );

  return (
    <ListAndDetail pane={pane} Detail={AttendanceHistory} vacant={breakdown}>
      <Screen scroll={false}>
        <PagedList
          query={view.people}
          keyOf={idOf}
          header={header}
          renderItem={(person) => {
            const isOpen = pane.params?.employeeId === idOf(person);
            const onPress = () => (isOpen ? pane.close() : view.open(person.employee));
            return <PersonOfDay person={person} isOpen={isOpen} onPress={onPress} />;
          }}
          empty={{ icon: 'people-outline', title: t('desk.day.nobody'), message: t('desk.day.nobodyWhy') }}
        />
      </Screen>
    </ListAndDetail>
  );
}
