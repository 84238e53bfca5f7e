import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../constants/theme';
import { useQueueBanner } from '../../hooks/attendance/useQueueBanner';
import { Notice } from '../common';
import { QueueSheet } from './QueueSheet';

const LOOKS = {
  attention: { tone: 'error', icon: 'alert-circle' },
  sending: { tone: 'info', icon: 'cloud-upload-outline' },
  waiting: { tone: 'warning', icon: 'cloud-offline-outline' },
  flagged: { tone: 'warning', icon: 'flag-outline' },
  duplicate: { tone: 'info', icon: 'checkmark-done' },
  sent: { tone: 'success', icon: 'checkmark-circle' },
  offline: { tone: 'warning', icon: 'cloud-offline-outline' },
};

/** A strip about unsent punches and late verdicts, which opens their sheet. Takes no room otherwise. */
export function QueueBanner() {
  const { t } = useTranslation();
  const { summary, showQueue, sheetOpen, closeSheet, ...queue } = useQueueBanner();
  if (!summary) return null;

  const { topic, count } = summary;
  return (
    <View aria-live="polite" style={styles.holder}>
      <Notice
        {...LOOKS[topic]}
        title={t(`offline.banner.${topic}.title`, { count })}
        message={t(`offline.banner.${topic}.message`, { count })}
        onPress={count > 0 ? showQueue : undefined}
      />
      <QueueSheet visible={sheetOpen} onClose={closeSheet} {...queue} />
    </View>
  );
}

const styles = StyleSheet.create({
  holder: { paddingHorizontal: SPACE.lg, paddingTop: SPACE.sm, paddingBottom: SPACE.md },
});
