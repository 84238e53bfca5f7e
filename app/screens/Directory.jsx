import { useTranslation } from 'react-i18next';
import { Button, Screen } from '../components/common';
import { PeopleList } from '../components/Directory/PeopleList';
import { useIsHr } from '../hooks/useEmployee';

export function Directory({ navigation }) {
  const { t } = useTranslation();
  const isHr = useIsHr();
  const edit = (params) => navigation.navigate('EditEmployee', params);

  return (
    <Screen
      scroll={false}
      footer={
        isHr && <Button large icon="person-add-outline" title={t('directory.add')} onPress={() => edit({})} />
      }
    >
      <PeopleList onChoose={isHr ? ({ id }) => edit({ id }) : undefined} />
    </Screen>
  );
}
