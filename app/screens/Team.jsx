import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Screen, Segments } from '../components/common';
import { Approvals } from '../components/Team/Approvals';
import { Everyone } from '../components/Team/Everyone';
import { Today } from '../components/Team/Today';
import { READABLE, SPACE } from '../constants/theme';
import { useIsHr } from '../hooks/useEmployee';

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
