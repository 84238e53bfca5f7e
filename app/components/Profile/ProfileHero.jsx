import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CORNER, ON_DARK, SPACE } from '../../constants/theme';
import { useTheme } from '../../hooks/common/useTheme';
import { formatDays } from '../../utils/requestText';
import { AppText, Icon, Monogram, Stack } from '../common';

export function ProfileHero({ employee }) {
  const { t } = useTranslation();
  const { colors, dark } = useTheme();
  const job = [employee.position, employee.department].filter(Boolean).join(' · ');

  return (
    <View style={[styles.hero, dark && { backgroundColor: colors.card, borderColor: colors.border }]}>
      <Stack center>
        <Monogram name={employee.fullName} size={68} />
        <Stack gap="xs">
          <AppText variant="title" role="heading" center color={ON_DARK.text}>
            {employee.fullName}
          </AppText>
          <AppText center color={ON_DARK.muted}>
            {job || t(`common.role.${employee.role}`)}
          </AppText>
        </Stack>
      </Stack>
      <Stack row accessible style={styles.balance}>
        <Icon name="sunny-outline" color={ON_DARK.text} />
        <AppText color={ON_DARK.text} style={styles.balanceName}>
          {t('profile.leaveBalance')}
        </AppText>
        <AppText variant="heading" color={ON_DARK.text} tabular>
          {formatDays(employee.leaveBalanceDays)}
        </AppText>
      </Stack>
    </View>
  );
}

const styles = StyleSheet.create({
  hero: {
    gap: SPACE.lg,
    padding: SPACE.lg,
    paddingTop: SPACE.xl,
    borderRadius: CORNER.card,
    borderWidth: 1,
    borderColor: ON_DARK.ground,
    backgroundColor: ON_DARK.ground,
  },
  balance: {
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.md,
    borderRadius: CORNER.tile,
    backgroundColor: ON_DARK.chip,
  },
  balanceName: { flex: 1 },
});
