import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import { CORNER, SPACE } from '../../constants/theme';
import { useTheme } from '../../hooks/common/useTheme';
import { AppText, Stack } from '../common';

export function SignInCode({ code, employee }) {
  const { t } = useTranslation();
  const { fill, border } = useTheme().tones.accent;
  return (
    <Stack>
      <AppText color="secondary">
        {t('employees.code.handOver', { name: employee.fullName, email: employee.email })}
      </AppText>
      <View style={[styles.plate, { backgroundColor: fill, borderColor: border }]}>
        <AppText testID="sign-in-code" selectable variant="title" color="accent" center style={styles.code}>
          {code}
        </AppText>
      </View>
      <AppText variant="detail" color="muted">
        {t('employees.code.terms')}
      </AppText>
    </Stack>
  );
}

const styles = StyleSheet.create({
  plate: {
    paddingVertical: SPACE.xl,
    paddingHorizontal: SPACE.sm,
    borderRadius: CORNER.field,
    borderWidth: 1,
  },
  code: { fontFamily: Platform.OS === 'ios' ? 'Menlo' : 'monospace' },
});
