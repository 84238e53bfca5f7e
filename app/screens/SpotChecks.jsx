import { useTranslation } from 'react-i18next';
import { AppText, PagedList, Screen, Stack } from '../components/common';
import { DayStepper } from '../components/Filters/DayBoxes';
import { Filter } from '../components/Filters/Filter';
import { LocationPicker } from '../components/Filters/pickers';
import { PairOfFaces } from '../components/SpotChecks/PairOfFaces';
import { useSpotCheckWall } from '../hooks/desk/useSpotCheckWall';

/** A wall of a day's accepted punches, for a person to see what the face check cannot. */
export function SpotChecks() {
  const { t } = useTranslation();
  const wall = useSpotCheckWall();

  const header = (
    <Stack gap="sm">
      <Stack row wrap gap="sm">
        <Stack style={{ flexGrow: 1, flexBasis: 300, maxWidth: 400 }}>
          <DayStepper day={wall.day} onChange={wall.setDate} />
        </Stack>
        <Filter name="location" choice={wall.location} onChange={wall.setLocation} Picker={LocationPicker} />
      </Stack>
      <AppText variant="detail" color="muted">
        {t('desk.spot.about')}
      </AppText>
    </Stack>
  );
  const drawRow = (row) => (
    <Stack row style={{ alignItems: 'stretch' }}>
      {row.map((punch, column) => (
        <Stack key={punch?.id ?? column} grow>
          {punch && <PairOfFaces punch={punch} onPress={() => wall.open(punch)} />}
        </Stack>
      ))}
    </Stack>
  );

  return (
    <Screen scroll={false}>
      <PagedList
        wide={wall.isDesk}
        query={wall.query}
        items={wall.rows}
        keyOf={([first]) => first.id}
        header={header}
        renderItem={drawRow}
        empty={{ icon: 'images-outline', title: t('desk.spot.none'), message: t('desk.spot.noneWhy') }}
      />
    </Screen>
  );
}
