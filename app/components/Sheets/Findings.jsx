import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText, Button, Notice, Panel, Stack } from '../common';

const SHOWN_AT_FIRST = 5;

/** A preview's errors or warnings. The server lists only the first of `count`. */
export function Findings({ tone, title, subtitle, items, count }) {
  const { t } = useTranslation();
  const [expanded, setExpanded] = useState(false);
  if (!count) return null;
  const shown = expanded ? items : items.slice(0, SHOWN_AT_FIRST);

  return (
    <Panel title={title} subtitle={subtitle}>
      <Stack gap="sm">
        {shown.map(({ message, confirmable }, index) => (
          <Notice key={index} tone={tone} title={confirmable && t('sheets.toCheck')} message={message} />
        ))}
        {shown.length < items.length && (
          <Button
            variant="plain"
            title={t('sheets.showMore', { count: items.length - shown.length })}
            onPress={() => setExpanded(true)}
          />
        )}
        {expanded && count > items.length && (
          <AppText variant="detail" color="muted" center>
            {t('sheets.unlisted', { count: count - items.length })}
          </AppText>
        )}
      </Stack>
    </Panel>
  );
}
