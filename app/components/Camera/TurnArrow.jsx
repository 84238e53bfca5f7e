import { StyleSheet, View } from 'react-native';
import { CORNER, ON_DARK, SPACE } from '../../constants/theme';
import { Icon } from '../common';

/** Points the way to turn. The preview is a mirror, so the person's own left is the screen's left. */
export function TurnArrow({ pose }) {
  if (pose !== 'left' && pose !== 'right') return null;
  return (
    <View style={styles.lane}>
      <View
        testID={`arrow-${pose}`}
        style={[styles.disc, { alignSelf: pose === 'left' ? 'flex-start' : 'flex-end' }]}
      >
        <Icon name={pose === 'left' ? 'arrow-back' : 'arrow-forward'} size={36} color={ON_DARK.text} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  lane: {
    flex: 1,
    width: '100%',
    maxWidth: 440,
    alignSelf: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACE.lg,
  },
  disc: {
    width: 64,
    height: 64,
    borderRadius: CORNER.round,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 3,
    borderColor: ON_DARK.text,
    backgroundColor: ON_DARK.ground,
  },
});
