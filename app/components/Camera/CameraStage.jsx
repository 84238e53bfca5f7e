import { StatusBar } from 'expo-status-bar';
import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CORNER, ON_DARK, READABLE, SPACE } from '../../constants/theme';
import { useTheme } from '../../hooks/common/useTheme';
import { CameraPreview, pictureSizeFor } from '../../services/device/camera';
import { AppText, Screen, TitleBar } from '../common';
import { CameraMask } from './CameraMask';
import { CameraObstacle } from './CameraObstacle';

const keep = (set) => (event) => set(event.nativeEvent.layout);

/**
 * A whole screen around `useCamera()`'s preview; its route needs `headerShown: false`. `guide` is oval, square
 * or none, which shows the uncropped 3:4 picture. `overlay` is drawn over the guide, `hint` under it, and
 * `children` in the bottom panel. `light` is CameraMask's. Other props go to expo-camera's view.
 */
export function CameraStage({
  camera,
  title,
  onBack,
  right,
  guide = 'oval',
  guideColor,
  light,
  overlay,
  hint,
  facing = 'front',
  children,
  ...preview
}) {
  const { colors } = useTheme();
  const { bottom } = useSafeAreaInsets();
  const [size, setSize] = useState(null);
  const [room, setRoom] = useState(null);
  const { attach, ...events } = camera.events;

  if (camera.status === 'denied' || camera.status === 'failed') {
    return (
      <>
        <TitleBar title={title} onBack={onBack} />
        <Screen>
          <CameraObstacle camera={camera} />
        </Screen>
      </>
    );
  }

  const uncropped = guide === 'none' &&
    size && { width: Math.min(size.width, size.height * 0.75), aspectRatio: 3 / 4, alignSelf: 'center' };

  return (
    <View style={styles.ground}>
      {camera.showPreview && <StatusBar style="light" />}
      <View style={styles.stage} onLayout={keep(setSize)}>
        <View style={[StyleSheet.absoluteFill, styles.previewHolder]}>
          <View style={uncropped || styles.fill}>
            {camera.showPreview && (
              <CameraPreview
                key={facing}
                ref={attach}
                facing={facing}
                pictureSize={pictureSizeFor({ faceOnly: guide === 'oval' })}
                animateShutter={false}
                style={styles.fill}
                {...events}
                {...preview}
              />
            )}
          </View>
        </View>
        {guide !== 'none' && size && room && (
          <CameraMask guide={guide} size={size} room={room} color={guideColor} light={light} />
        )}
        <View style={guide === 'none' && styles.shade}>
          <TitleBar overCamera title={title} onBack={onBack} right={right} />
        </View>
        <View style={styles.room} onLayout={keep(setRoom)}>
          {overlay}
        </View>
        <View style={styles.hintHolder}>
          {hint ? (
            <AppText
              variant="detail"
              color={ON_DARK.text}
              center
              maxFontSizeMultiplier={1.3}
              style={styles.hint}
            >
              {hint}
            </AppText>
          ) : null}
        </View>
      </View>
      <ScrollView
        bounces={false}
        style={[styles.panel, { backgroundColor: colors.card }]}
        contentContainerStyle={[styles.panelContent, { paddingBottom: SPACE.lg + bottom }]}
      >
        {children}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  ground: { flex: 1, backgroundColor: ON_DARK.ground },
  fill: { flex: 1 },
  // The preview runs on under the panel's rounded corners.
  stage: { ...READABLE, flex: 1, marginBottom: -CORNER.sheet, overflow: 'hidden' },
  previewHolder: { justifyContent: 'center' },
  shade: { backgroundColor: ON_DARK.mask },
  room: { flex: 1, marginVertical: SPACE.sm },
  hintHolder: {
    minHeight: 32,
    alignItems: 'center',
    marginHorizontal: SPACE.lg,
    marginBottom: CORNER.sheet + SPACE.md,
  },
  hint: {
    paddingHorizontal: SPACE.md,
    paddingVertical: 6,
    borderRadius: CORNER.field,
    overflow: 'hidden',
    backgroundColor: ON_DARK.mask,
  },
  panel: {
    ...READABLE,
    flexGrow: 0,
    maxHeight: '50%',
    borderTopLeftRadius: CORNER.sheet,
    borderTopRightRadius: CORNER.sheet,
  },
  panelContent: { gap: SPACE.lg, paddingHorizontal: SPACE.lg, paddingTop: SPACE.xl },
});
