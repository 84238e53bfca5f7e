import { useTranslation } from 'react-i18next';
import { useTeamToday } from '../../queries/requests';
import { teamMarks } from '../../utils/teamMarks';
import { PagedList } from '../common';
import { PersonCard } from './PersonCard';

const idOf = ({ employee }) => employee.id;

export function Today() {
  const { t } = useTranslation();
  return (
    <PagedList
      query={useTeamToday()}
      keyOf={idOf}
      renderItem={(member) => <PersonCard employee={member.employee} marks={teamMarks(member)} />}
      empty={{
        icon: 'people-outline',
        title: t('requests.team.nobody'),
        message: t('requests.team.nobodyHint'),
      }}
    />
  );
}
