import { useFormField } from '../../hooks/common/useFormField';
import { Captioned } from './Captioned';
import { MomentInput } from './MomentInput';

function MomentField({ name, label, hint, style, onChange, ...input }) {
  const { value, error, setValue, touch } = useFormField(name);
  const change = (next) => {
    touch();
    setValue(next);
    onChange?.(next);
  };
  return (
    <Captioned label={label} hint={hint} error={error} style={style}>
      <MomentInput label={label} value={value} invalid={Boolean(error)} onChange={change} {...input} />
    </Captioned>
  );
}

/** A `YYYY-MM-DD` field of a Form, between optional `min` and `max`. */
export const DateField = (props) => <MomentField mode="date" icon="calendar-outline" {...props} />;

/** An `HH:mm` field of a Form. */
export const TimeField = (props) => <MomentField mode="time" icon="time-outline" {...props} />;
