import { useTranslation } from 'react-i18next';
import { Button, ListAndDetail, Screen } from '../components/common';
import { PeopleList } from '../components/Directory/PeopleList';
import { useIsHr } from '../hooks/common/useEmployee';
import { usePane } from '../hooks/common/usePane';
import { EditEmployee } from './EditEmployee';

function DirectoryForHr() {
  const { t } = useTranslation();
  const pane = usePane('EditEmployee');
  const add = (
    <Button large icon="person-add-outline" title={t('directory.add')} onPress={() => pane.open({})} />
  );

  return (
    <ListAndDetail
      pane={pane}
      Detail={EditEmployee}
      vacant={{ icon: 'id-card-outline', title: t('directory.choose'), message: t('directory.chooseWhy') }}
    >
      <Screen scroll={false} footer={add}>
        <PeopleList chosenId={pane.params?.id} onChoose={({ id }) => pane.open({ id })} />
      </Screen>
    </ListAndDetail>
  );
}

/** Only HR may see more of a person than their row. */
export function Directory() {
  if (useIsHr()) return <DirectoryForHr />;
  return (
    <Screen scroll={false}>
      <PeopleList />
    </Screen>
  );
}
