import { useTranslation } from 'react-i18next';
import { formatShortDay } from '../../../rules/writtenDate.js';
import { KIND_LOOKS } from '../../constants/attendance';
import { isWaiting } from '../../services/offline/punchEntry';
import { OUTCOME_TONES, outcomeOf } from '../../utils/queueSummary';
import { AppText, Button, Chip, IconTile, Panel, Sheet, Stack } from '../common';

/** The server's words, as whole sentences. */
function explain({ record, message }) {
  return (record ? record.flagReason : message)?.replace(/\.?$/, '.');
}

function EntryCard({ entry, viewerId, acknowledge, discard }) {
  const { t } = useTranslation();
  const outcome = outcomeOf(entry);
  const tone = OUTCOME_TONES[outcome];
  const { kind, date, localTime } = entry.record ?? entry;
  const isOwn = entry.employeeId === viewerId;
  const advice = isOwn ? outcome : viewerId ? 'forHr' : 'signedOut';
  const explanation = [explain(entry), t(`offline.advice.${advice}`, { defaultValue: '' })]
    .filter(Boolean)
    .join(' ');

  return (
    <Panel>
      <Stack row>
        <IconTile icon={KIND_LOOKS[kind]?.icon ?? 'help-outline'} tone={tone} />
        <Stack grow gap="xs">
          {!isOwn && <AppText variant="label">{entry.employeeName ?? t('offline.nameUnknown')}</AppText>}
          <AppText variant={isOwn ? 'label' : 'body'} tabular>
            {kind
              ? `${t(`offline.kind.${kind}`)} ${localTime} · ${formatShortDay(date)}`
              : t('offline.kind.unknown')}
          </AppText>
          <Chip dot tone={tone} label={t(`offline.outcome.${outcome}`)} />
        </Stack>
      </Stack>
      {explanation ? <AppText color="secondary">{explanation}</AppText> : null}
      {entry.record && outcome !== 'accepted' && (
        <Button variant="outline" title={t('offline.acknowledge')} onPress={() => acknowledge(entry)} />
      )}
      {viewerId && !entry.record && !isWaiting(entry) && (
        <Button variant="outline" title={t('offline.remove.action')} onPress={() => discard(entry)} />
      )}
    </Panel>
  );
}

export function QueueSheet({ visible, onClose, entries, sending, sendNow, ...actions }) {
  const { t } = useTranslation();
  const count = entries.filter(isWaiting).length;
  return (
    <Sheet
      visible={visible}
      onClose={onClose}
      title={t('offline.sheet.title')}
      subtitle={count > 0 ? t('offline.sheet.waiting', { count }) : null}
    >
      {entries.map((entry) => (
        <EntryCard key={entry.id} entry={entry} {...actions} />
      ))}
      {count > 0 && (
        <Button
          icon="cloud-upload-outline"
          title={t('offline.sheet.sendNow')}
          busy={sending}
          onPress={sendNow}
        />
      )}
    </Sheet>
  );
}
