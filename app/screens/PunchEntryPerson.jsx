import { Screen } from '../components/common';
import { PeopleList } from '../components/Directory/PeopleList';
import { toDay } from '../utils/dates';

export function PunchEntryPerson({ navigation }) {
  const choose = ({ id, fullName, joinedOn, leftOn }) =>
    navigation.replace('PunchEntry', { employeeId: id, name: fullName, joinedOn, leftOn, date: toDay() });
  return (
    <Screen scroll={false}>
      <PeopleList onChoose={choose} />
    </Screen>
  );
}
