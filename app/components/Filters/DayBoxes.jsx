import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { plusDays } from '../../../rules/localTime.js';
import { isWholeDay } from '../../utils/dates';
import { Captioned, IconButton, MomentInput, Stack } from '../common';

const DayBox = (props) => <MomentInput mode="date" icon="calendar-outline" {...props} />;

/** A date to pick, between arrows for the day before and after. `onChange` gets only whole dates. */
export function DayStepper({ day, onChange }) {
  const { t } = useTranslation();
  const [halfTyped, setHalfTyped] = useState(null);
  const change = (typed) => {
    setHalfTyped(isWholeDay(typed) ? null : typed);
    if (isWholeDay(typed)) onChange(typed);
  };
  const arrow = (icon, name, days) => (
    <IconButton repeats icon={icon} label={t(name)} onPress={() => change(plusDays(day, days))} />
  );
  return (
    <Stack row gap="xs">
      {arrow('chevron-back', 'desk.dayBefore', -1)}
      <Stack grow>
        <DayBox label={t('desk.filters.date')} value={halfTyped ?? day} onChange={change} />
      </Stack>
      {arrow('chevron-forward', 'desk.dayAfter', 1)}
    </Stack>
  );
}

/** The two ends of `range`, which is `{from, to}`. */
export function DayRange({ range, onChange }) {
  const { t } = useTranslation();
  const backwards = isWholeDay(range.from) && isWholeDay(range.to) && range.to < range.from;
  const end = (name, error) => (
    <Captioned label={t(`desk.${name}`)} error={error} style={{ flexGrow: 1, flexBasis: 150 }}>
      <DayBox
        label={t(`desk.${name}`)}
        value={range[name]}
        invalid={Boolean(error)}
        onChange={(day) => onChange({ ...range, [name]: day })}
      />
    </Captioned>
  );
  return (
    <Stack row wrap style={{ alignItems: 'flex-start' }}>
      {end('from')}
      {end('to', backwards ? t('desk.backwards') : undefined)}
    </Stack>
  );
}
