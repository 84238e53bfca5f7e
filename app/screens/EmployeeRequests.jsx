import { useTranslation } from 'react-i18next';
import { GroupTitle, PagedList, Screen } from '../components/common';
import { RequestCard } from '../components/Requests/RequestCard';
import { useRequestsOf } from '../queries/requests';

/** One person's requests, for their supervisor or HR. */
export function EmployeeRequests({ route }) {
  const { t } = useTranslation();
  const { employeeId, name } = route.params;
  return (
    <Screen scroll={false}>
      <PagedList
        query={useRequestsOf(employeeId)}
        header={<GroupTitle>{name}</GroupTitle>}
        renderItem={(request) => <RequestCard request={request} />}
        empty={{
          icon: 'file-tray-outline',
          title: t('requests.emptyOther'),
          message: t('requests.emptyOtherHint'),
        }}
      />
    </Screen>
  );
}
