import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Icon, Tappable } from '../components/common';
import { QueueBanner } from '../components/QueueBanner';
import { CORNER, READABLE, SPACE } from '../constants/theme';
import { useTheme } from '../hooks/common/useTheme';
import { TAB_ICONS } from './screens';

function TabButton({ name, selected, onPress }) {
  const { t } = useTranslation();
  const { tones } = useTheme();
  const label = t(`common.tabs.${name}`);
  const color = selected ? 'accent' : 'secondary';
  return (
    <Tappable
      role="tab"
      label={label}
      aria-selected={selected}
      shrinkTo={0.96}
      onPress={onPress}
      style={styles.tab}
    >
      <View style={[styles.circle, selected && { backgroundColor: tones.accent.fill }]}>
        <Icon name={selected ? TAB_ICONS[name] : `${TAB_ICONS[name]}-outline`} size={22} color={color} />
      </View>
      <AppText
        variant="micro"
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={1.2}
        style={selected && styles.strong}
      >
        {label}
      </AppText>
    </Tappable>
  );
}

export function TabBar({ state, navigation, insets }) {
  const { colors, lift } = useTheme();
  return (
    <View style={READABLE}>
      <QueueBanner />
      <View
        role="tablist"
        style={[
          styles.bar,
          lift,
          {
            backgroundColor: colors.card,
            borderColor: colors.border,
            paddingBottom: Math.max(insets.bottom, SPACE.sm),
          },
        ]}
      >
        {state.routes.map(({ key, name }, index) => (
          <TabButton
            key={key}
            name={name}
            selected={index === state.index}
            onPress={() => navigation.navigate(name)}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    paddingTop: 6,
    borderTopLeftRadius: CORNER.card,
    borderTopRightRadius: CORNER.card,
    borderWidth: 1,
    borderBottomWidth: 0,
  },
  tab: { flex: 1, alignItems: 'center', gap: 2 },
  circle: { width: 40, height: 40, borderRadius: 20, alignItems: 'center', justifyContent: 'center' },
  strong: { fontWeight: '700' },
});
