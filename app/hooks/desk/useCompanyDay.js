import { useState } from 'react';
import { useCompanyCounts, useCompanyPeople } from '../../queries/companyDay';
import { toDay } from '../../utils/dates';
import { usePane } from '../common/usePane';

/** One date's counts and people. Until a date is chosen it follows the company's today, past midnight too. */
export function useCompanyDay(firstState = null) {
  const pane = usePane('EmployeeAttendance');
  const [choices, setChoices] = useState({ state: firstState });
  const { date, state, location, department } = choices;
  const filters = { date, locationId: location?.value, department: department?.value };
  const overview = useCompanyCounts(filters).data;
  const people = useCompanyPeople({ ...filters, state: state ?? undefined });
  const day = date ?? overview?.date ?? toDay();

  function choose(changes) {
    setChoices({ ...choices, ...changes });
    pane.close();
  }

  return {
    pane,
    day,
    choices,
    filters,
    overview,
    people,
    choose,
    toggleState: (pressed) => choose({ state: pressed === state ? null : pressed }),
    // Those "not in yet" today are "absent" on a past day, so neither choice carries over.
    setDay: (chosen) =>
      choose({
        date: chosen,
        ...(['stillIn', 'absent', 'notInYet', 'off'].includes(state) && { state: null }),
      }),
    open: ({ id, fullName }) => pane.open({ employeeId: id, name: fullName, month: day.slice(0, 7) }),
  };
}
