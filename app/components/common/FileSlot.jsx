import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CORNER, SPACE } from '../../constants/theme';
import { useTheme } from '../../hooks/common/useTheme';
import { IconButton } from './Button';
import { Captioned } from './Captioned';
import { Row } from './Row';

/** A dashed row that asks for a file and turns green once it holds one: `{name, uri?, type?}`. */
export function FileSlot({ label, prompt, hint, error, file, onPick, onRemove }) {
  const { t } = useTranslation();
  const { colors, tones } = useTheme();
  const paint = file
    ? { backgroundColor: tones.success.fill, borderColor: tones.success.border }
    : { borderStyle: 'dashed', borderColor: colors.muted };
  const isPicture = file?.uri && file.type?.startsWith('image/');

  return (
    <Captioned label={label} error={error}>
      <View style={[styles.slot, paint, error && { borderColor: tones.error.text }]}>
        <View style={styles.main}>
          <Row
            icon={file ? 'document-attach' : 'cloud-upload-outline'}
            tone={file ? 'success' : 'accent'}
            left={
              isPicture ? (
                <Image source={{ uri: file.uri }} cachePolicy="none" style={styles.preview} />
              ) : undefined
            }
            title={file?.name ?? prompt}
            subtitle={file ? undefined : hint}
            chevron={false}
            onPress={onPick}
          />
        </View>
        {file && onRemove && (
          <IconButton icon="close" fill="transparent" label={t('common.removeFile')} onPress={onRemove} />
        )}
      </View>
    </Captioned>
  );
}

const styles = StyleSheet.create({
  slot: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingEnd: SPACE.xs,
    borderRadius: CORNER.field,
    borderWidth: 1,
  },
  main: { flex: 1 },
  preview: { width: 40, height: 40, borderRadius: CORNER.tile },
});
