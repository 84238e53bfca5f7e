import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CORNER, SPACE } from '../../constants/theme';
import { useTheme } from '../../hooks/common/useTheme';
import { Panel } from './Panel';
import { Stack } from './Stack';

/** A grey block in the shape of what is loading. */
export function Bone({ width = '100%', height = 12, radius = CORNER.chip }) {
  return (
    <View style={{ width, height, borderRadius: radius, backgroundColor: useTheme().colors.skeleton }} />
  );
}

export function LoadingRows({ count = 4 }) {
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')}>
      <Panel rows>
        {Array.from({ length: count }, (_, index) => (
          <Stack key={index} row style={styles.row}>
            <Bone width={40} height={40} radius={CORNER.tile} />
            <Stack grow gap="sm">
              <Bone width={index % 2 ? '45%' : '60%'} />
              <Bone width="30%" height={10} />
            </Stack>
          </Stack>
        ))}
      </Panel>
    </View>
  );
}

const styles = StyleSheet.create({ row: { paddingHorizontal: SPACE.lg, paddingVertical: SPACE.md } });
