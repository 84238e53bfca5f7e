import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { CORNER } from '../../constants/theme';
import { useTheme } from '../../hooks/common/useTheme';
import { AppText, Icon, MediaPhoto, Sheet, Stack, Tappable } from '../common';

/** Captioned pictures side by side, `{mediaKey | uri, caption}`. Tapping one enlarges it. */
export function PhotoStrip({ photos, columns = Math.max(photos.length, 2) }) {
  const { colors } = useTheme();
  const { height } = useWindowDimensions();
  const [enlarged, setEnlarged] = useState(null);

  return (
    <Stack row gap="sm" style={styles.strip}>
      {photos.map(({ caption, ...source }, index) => (
        <Stack key={index} grow gap="xs">
          {source.mediaKey || source.uri ? (
            <Tappable label={caption} onPress={() => setEnlarged({ caption, source })}>
              <MediaPhoto {...source} label={caption} />
            </Tappable>
          ) : (
            <View style={[styles.missing, { backgroundColor: colors.chip }]}>
              <Icon name="image-outline" color="muted" />
            </View>
          )}
          <AppText variant="caption" color="muted" center aria-hidden>
            {caption}
          </AppText>
        </Stack>
      ))}
      {columns > photos.length && <View style={{ flex: columns - photos.length }} />}
      {enlarged && (
        <Sheet visible title={enlarged.caption} onClose={() => setEnlarged(null)}>
          <MediaPhoto
            {...enlarged.source}
            label={enlarged.caption}
            fit="contain"
            style={{ aspectRatio: undefined, height: height * 0.55 }}
          />
        </Sheet>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  strip: { alignItems: 'flex-start' },
  missing: { aspectRatio: 3 / 4, borderRadius: CORNER.tile, alignItems: 'center', justifyContent: 'center' },
});
