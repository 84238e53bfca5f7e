import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { SPACE } from '../../constants/theme';
import { AppText, CountBadge, IconTile, Panel, Tappable } from '../common';

/** Narrower than this, after the person's text size, four labels no longer fit side by side. */
const FOUR_COLUMNS_FROM = 300;

function Tile({ screen, icon, count, tone, width, onPress }) {
  const { t } = useTranslation();
  const label = t(`home.tiles.${screen}`);
  return (
    <Tappable
      shrinkTo={0.96}
      label={count > 0 ? t('home.toDo', { label, count }) : label}
      onPress={onPress}
      style={[styles.tile, { width }]}
    >
      <View>
        <IconTile icon={icon} tone={tone} size={48} />
        <CountBadge count={count} />
      </View>
      <AppText variant="caption" color="secondary" center>
        {label}
      </AppText>
    </Tappable>
  );
}

/** A titled card of shortcuts, `{screen, icon, count?}`. */
export function TilePanel({ title, icon, tone, tiles, open }) {
  const { width, fontScale } = useWindowDimensions();
  const columns = Math.max(2, Math.min(4, Math.floor((4 * width) / fontScale / FOUR_COLUMNS_FROM)));
  return (
    <Panel rows title={title} icon={icon}>
      <View style={styles.grid}>
        {tiles.map((tile) => (
          <Tile
            key={tile.screen}
            {...tile}
            tone={tone}
            width={`${100 / columns}%`}
            onPress={() => open(tile.screen)}
          />
        ))}
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', paddingHorizontal: SPACE.sm, paddingVertical: SPACE.sm },
  tile: { alignItems: 'center', gap: 6, paddingVertical: SPACE.sm, paddingHorizontal: SPACE.xs },
});
