import { useTranslation } from 'react-i18next';
import { Button, Screen } from '../components/common';
import { PeopleList } from '../components/Directory/PeopleList';
import { SlipList } from '../components/Slips/SlipList';
import { useSlipList } from '../hooks/slips/useSlipList';

function SlipsOfOne({ navigation, employeeId, name }) {
  const { t } = useTranslation();
  const list = useSlipList(employeeId);
  const startSlip = () =>
    navigation.navigate('NewSlip', {
      employeeId,
      name,
      type: list.type,
      currency: list.query.items[0]?.currency,
    });

  return (
    <Screen
      scroll={false}
      footer={<Button large icon="add" title={t('slips.form.title')} onPress={startSlip} />}
    >
      <SlipList list={list} emptyMessage={t('slips.emptyOther', { name })} />
    </Screen>
  );
}

/** HR's view of the slips of `{employeeId, name}`. With no params it first asks whose. */
export function EmployeeSlips({ navigation, route }) {
  const { employeeId, name } = route.params ?? {};
  if (employeeId) return <SlipsOfOne navigation={navigation} employeeId={employeeId} name={name} />;
  return (
    <Screen scroll={false}>
      <PeopleList
        onChoose={({ id, fullName }) => navigation.push('EmployeeSlips', { employeeId: id, name: fullName })}
      />
    </Screen>
  );
}
