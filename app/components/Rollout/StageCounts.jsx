import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CORNER, SPACE } from '../../constants/theme';
import { useTheme } from '../../hooks/common/useTheme';
import { AppText, Panel, Stack, Tappable } from '../common';

export const TONE_OF_STAGE = {
  notSignedIn: 'error',
  notEnrolled: 'warning',
  awaitingApproval: 'info',
  ready: 'success',
};

/** How far the rollout has come. A count chooses its stage, and chooses none when it is pressed again. */
export function StageCounts({ counts, chosen, onChoose }) {
  const { t } = useTranslation();
  const { colors, tones } = useTheme();
  const total = Object.values(counts).reduce((sum, count) => sum + count);

  return (
    <Panel>
      <Stack gap="sm">
        <AppText variant="heading" role="heading">
          {t('rollout.ready', { ready: counts.ready, total })}
        </AppText>
        <View style={[styles.bar, { backgroundColor: colors.chip }]}>
          <View style={{ flex: counts.ready, backgroundColor: tones.success.text }} />
          <View style={{ flex: total - counts.ready }} />
        </View>
      </Stack>
      <Stack row wrap gap="sm" style={styles.tiles}>
        {Object.entries(TONE_OF_STAGE).map(([stage, tone]) => {
          const selected = stage === chosen;
          const { fill, text } = tones[tone];
          return (
            <Tappable
              key={stage}
              label={`${t(`rollout.stages.${stage}`)}, ${counts[stage]}`}
              aria-selected={selected}
              onPress={() => onChoose(selected ? undefined : stage)}
              style={[styles.tile, { backgroundColor: fill, borderColor: selected ? text : fill }]}
            >
              <AppText variant="title" color={text} tabular>
                {counts[stage]}
              </AppText>
              <AppText variant="caption" color={text}>
                {t(`rollout.stages.${stage}`)}
              </AppText>
            </Tappable>
          );
        })}
      </Stack>
    </Panel>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', height: 8, borderRadius: CORNER.round, overflow: 'hidden' },
  tiles: { alignItems: 'stretch' },
  tile: { flexGrow: 1, flexBasis: 120, padding: SPACE.md, borderRadius: CORNER.tile, borderWidth: 2 },
});
