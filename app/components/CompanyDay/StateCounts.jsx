import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { CORNER, SPACE } from '../../constants/theme';
import { useTheme } from '../../hooks/common/useTheme';
import { STATE_TONES, statesToShow } from '../../utils/companyDay';
import { AppText, Tappable } from '../common';

const NARROWEST_COUNT = 56;

/** The company as one strip, each state as wide as its share. The counts beneath say the same in words. */
function Shares({ states, counts }) {
  const { colors, tones } = useTheme();
  const share = (state) => (state === 'present' ? counts.present - counts.late : counts[state]);
  const paint = (tone) => (tone === 'neutral' ? colors.outline : tones[tone].text);
  return (
    <View aria-hidden style={[styles.strip, counts.total === 0 && { backgroundColor: colors.chip }]}>
      {states.filter(share).map((state) => (
        <View
          key={state}
          style={{ flex: share(state), minWidth: 3, backgroundColor: paint(STATE_TONES[state]) }}
        />
      ))}
    </View>
  );
}

/** A date's counts, from GET /attendance/overview. Each is a button for its people. */
export function StateCounts({ overview, chosen, onChoose }) {
  const { t } = useTranslation();
  const { tones } = useTheme();
  const { fontScale } = useWindowDimensions();
  const { counts } = overview;
  const states = statesToShow(overview);

  return (
    <View style={styles.whole}>
      <Shares states={states} counts={counts} />
      <View style={styles.counts}>
        {states.map((state) => {
          const [name, tone] = [t(`desk.day.states.${state}`), STATE_TONES[state]];
          const { fill, text } = tones[tone];
          return (
            <Tappable
              key={state}
              label={`${name}, ${counts[state]}`}
              aria-selected={state === chosen}
              onPress={() => onChoose(state)}
              style={[
                styles.count,
                { flexBasis: NARROWEST_COUNT * fontScale },
                state === chosen && { backgroundColor: fill, borderColor: text },
              ]}
            >
              <AppText variant="title" tabular color={counts[state] > 0 ? tone : 'muted'}>
                {counts[state]}
              </AppText>
              <AppText variant="micro" color="secondary" center>
                {name}
              </AppText>
            </Tappable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  whole: { gap: SPACE.sm, padding: SPACE.sm },
  strip: {
    flexDirection: 'row',
    gap: 2,
    height: 8,
    marginTop: SPACE.sm,
    marginHorizontal: SPACE.sm,
    borderRadius: CORNER.round,
    overflow: 'hidden',
  },
  counts: { flexDirection: 'row', flexWrap: 'wrap' },
  count: {
    flexGrow: 1,
    alignItems: 'center',
    paddingVertical: SPACE.sm,
    borderRadius: CORNER.tile,
    borderWidth: 1,
    borderColor: 'transparent',
  },
});
