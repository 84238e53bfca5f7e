import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ChoiceSheet, OpenerBox, PagedList, Screen } from '../components/common';
import { CodeStripsSheet } from '../components/Rollout/CodeStripsSheet';
import { RolloutPerson } from '../components/Rollout/RolloutPerson';
import { StageCounts } from '../components/Rollout/StageCounts';
import { useLocationOptions } from '../queries/places';
import { useRolloutPages } from '../queries/rollout';

export function Rollout({ navigation }) {
  const { t } = useTranslation();
  const everywhere = { value: undefined, label: t('rollout.everywhere') };
  const locations = useLocationOptions().options;
  const [location, setLocation] = useState(everywhere);
  const [stage, setStage] = useState(undefined);
  const [sheet, setSheet] = useState(null);
  const query = useRolloutPages({ stage, locationId: location.value });
  const closeSheet = () => setSheet(null);

  const open = (person) =>
    person.stage === 'awaitingApproval'
      ? navigation.navigate('FaceApproval')
      : navigation.navigate('EditEmployee', { id: person.id });

  const header = (
    <>
      {locations.length > 1 && (
        <OpenerBox
          icon="location-outline"
          label={t('rollout.location')}
          text={location.label}
          onPress={() => setSheet('location')}
        />
      )}
      {query.counts && <StageCounts counts={query.counts} chosen={stage} onChoose={setStage} />}
    </>
  );
  const footer = query.counts?.notSignedIn > 0 && (
    <Button large icon="print-outline" title={t('rollout.codes.print')} onPress={() => setSheet('codes')} />
  );
  const emptiness = stage ? 'rollout.nobodyAtStage' : 'rollout.everyoneReady';

  return (
    <Screen scroll={false} footer={footer}>
      <PagedList
        query={query}
        header={header}
        renderItem={(person) => <RolloutPerson person={person} onPress={() => open(person)} />}
        empty={{
          icon: 'checkmark-done-outline',
          tone: 'success',
          title: t(emptiness),
          message: t(`${emptiness}Why`),
        }}
      />
      <ChoiceSheet
        visible={sheet === 'location'}
        title={t('rollout.location')}
        options={[everywhere, ...locations]}
        value={location.value}
        onChoose={(_, option) => setLocation(option)}
        onClose={closeSheet}
      />
      {sheet === 'codes' && <CodeStripsSheet location={location} onClose={closeSheet} />}
    </Screen>
  );
}
