import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { minutesBetween } from '../../../rules/workDay.js';
import { formatShortDay } from '../../../rules/writtenDate.js';
import { KIND_LOOKS } from '../../constants/attendance';
import { timekeeper } from '../../services/offline/timekeeper';
import { wallClockAt } from '../../services/offline/wallClock';
import { formatHours } from '../../utils/measures';
import { AppText, Bone, Chip, IconTile, Panel, Stack } from '../common';

const TONES = {
  not_clocked_in: 'neutral',
  clocked_in: 'success',
  completed: 'info',
  clocked_out: 'warning',
  unknown: 'neutral',
};

function PunchTime({ kind, punch }) {
  const { t } = useTranslation();
  const note = punch && ((punch.waiting && t('home.waiting')) || (punch.flagged && t('home.inReview')));
  return (
    <Stack row grow gap="sm" accessible style={styles.top}>
      <IconTile size={36} {...KIND_LOOKS[kind]} />
      <Stack grow gap="none">
        <AppText variant="caption" color="muted">
          {t(`home.${kind}`)}
        </AppText>
        <AppText variant="heading" tabular color={punch ? 'text' : 'muted'}>
          {punch?.localTime ?? t('home.noTime')}
        </AppText>
        {note ? (
          <AppText variant="micro" color="warning">
            {note}
          </AppText>
        ) : null}
      </Stack>
    </Stack>
  );
}

/** The time now until the person clocks in, then how long they have been at work. */
function headline(today) {
  const now = timekeeper.now();
  if (!today.in) return wallClockAt(now, today.utcOffsetMinutes).localTime;
  return formatHours(minutesBetween(today.in.at, today.out?.at ?? now) / 60);
}

function captionOf({ status, since, lastNight }, t) {
  if (since) return t('home.caption.since', { date: formatShortDay(since) });
  if (!lastNight) return t(`home.caption.${status}`);
  const words = lastNight.out.waiting ? 'home.caption.lastNightWaiting' : 'home.caption.lastNight';
  return t(words, { in: lastNight.in.localTime, out: lastNight.out.localTime });
}

/** Today's status from `useToday()`, above the actions given as children. */
export function TodayPanel({ today, children }) {
  const { t } = useTranslation();
  if (today.isLoading) {
    return (
      <Panel>
        <Stack gap="lg" accessible role="progressbar" aria-label={t('common.loading')}>
          <Bone width={120} height={24} />
          <Bone width={160} height={64} />
          <Bone height={54} radius={16} />
        </Stack>
      </Panel>
    );
  }

  const status = today.error && !today.in ? 'unknown' : today.status;
  return (
    <Panel>
      <Stack row wrap gap="sm" style={styles.apart}>
        <Chip
          dot
          tone={TONES[status]}
          label={t(`home.status.${status}`, { time: (today.in ?? today.out)?.localTime })}
        />
        <AppText variant="detail" color="muted">
          {formatShortDay(today.date)}
        </AppText>
      </Stack>
      <Stack gap="none" accessible>
        <AppText variant="clock" tabular maxFontSizeMultiplier={1.3}>
          {headline(today)}
        </AppText>
        <AppText variant="detail" color="muted">
          {captionOf(today, t)}
        </AppText>
      </Stack>
      {(today.in || today.out) && (
        <Stack row style={styles.top}>
          <PunchTime kind="in" punch={today.in} />
          <PunchTime kind="out" punch={today.out} />
        </Stack>
      )}
      {children}
    </Panel>
  );
}

const styles = StyleSheet.create({
  apart: { justifyContent: 'space-between' },
  top: { alignItems: 'flex-start' },
});
