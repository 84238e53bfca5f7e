import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Screen, Segments } from '../components/common';
import { PeopleList } from '../components/Directory/PeopleList';
import { Approvals } from '../components/Team/Approvals';
import { PersonCard } from '../components/Team/PersonCard';
import { Today } from '../components/Team/Today';
import { READABLE, SPACE } from '../constants/theme';
import { useIsHr } from '../hooks/common/useEmployee';

/** How HR finds anyone's requests, such as approved leave that must be cancelled. */
const Everyone = () => <PeopleList Card={PersonCard} />;

const PARTS = { approvals: Approvals, today: Today, everyone: Everyone };

export function Team() {
  const { t } = useTranslation();
  const names = useIsHr() ? ['approvals', 'today', 'everyone'] : ['approvals', 'today'];
  const [shown, setShown] = useState('approvals');
  const Part = PARTS[shown];

  return (
    <Screen scroll={false}>
      <View style={[READABLE, { paddingHorizontal: SPACE.lg, paddingVertical: SPACE.sm }]}>
        <Segments
          options={names.map((value) => ({ value, label: t(`requests.team.${value}`) }))}
          value={shown}
          onChange={setShown}
        />
      </View>
      <Part />
    </Screen>
  );
}
