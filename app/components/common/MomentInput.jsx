import DateTimePicker from '@react-native-community/datetimepicker';
import { parseISO } from 'date-fns/parseISO';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { formatFullDay } from '../../../rules/writtenDate.js';
import { useTheme } from '../../hooks/common/useTheme';
import { toDay, toTime } from '../../utils/dates';
import { Button } from './Button';
import { OpenerBox } from './OpenerBox';
import { Sheet } from './Sheet';

const MODES = {
  date: { read: parseISO, write: toDay, show: formatFullDay, wheel: 'inline' },
  time: { read: (time) => parseISO(`2000-01-01T${time}`), write: toTime, show: String, wheel: 'spinner' },
};

/** The platform's date or time picker: a dialog on Android, a sheet on iOS. */
export function MomentInput({ mode, label, value, min, max, onChange, ...box }) {
  const { t } = useTranslation();
  const { dark, colors } = useTheme();
  const { read, write, show, wheel } = MODES[mode];
  const [draft, setDraft] = useState(null);

  const close = () => setDraft(null);
  const choose = (date) => {
    close();
    onChange(write(date));
  };
  const picker = {
    mode,
    value: draft,
    minimumDate: min ? read(min) : undefined,
    maximumDate: max ? read(max) : undefined,
  };

  return (
    <>
      <OpenerBox
        label={label}
        text={value && show(value)}
        onPress={() => setDraft(read(value || min || write()))}
        {...box}
      />
      {draft && Platform.OS === 'android' && (
        <DateTimePicker {...picker} is24Hour onValueChange={(_, date) => choose(date)} onDismiss={close} />
      )}
      {draft && Platform.OS === 'ios' && (
        <Sheet visible sticky title={label} onClose={close}>
          <DateTimePicker
            {...picker}
            display={wheel}
            themeVariant={dark ? 'dark' : 'light'}
            accentColor={colors.accent}
            style={{ alignSelf: 'center' }}
            onValueChange={(_, date) => setDraft(date)}
          />
          <Button title={t('common.done')} onPress={() => choose(draft)} />
        </Sheet>
      )}
    </>
  );
}
