import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ChoiceSheet, Loaded } from '../common';
import { Pill } from './Pill';

/** A pill that opens `Picker`, which gets the other props. `choice` is `{value, label}`, or null for no filter. */
export function Filter({ name, choice, onChange, Picker, ...picker }) {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const title = t(`desk.filters.${name}`);
  const any = t(`desk.filters.any.${name}`);
  return (
    <>
      <Pill
        title={choice?.label ?? title}
        label={`${title}, ${choice?.label ?? any}`}
        chosen={Boolean(choice)}
        icon="chevron-down"
        onPress={() => setOpen(true)}
      />
      {open && <Picker {...picker} filter={{ title, any, choice, onChange, close: () => setOpen(false) }} />}
    </>
  );
}

/** What most pickers draw: "any", then the `options` that `query` brought. */
export function FilterChoices({
  filter: { title, any, choice, onChange, close },
  query,
  options = [],
  header,
}) {
  return (
    <ChoiceSheet
      visible
      title={title}
      header={header}
      options={[{ value: null, label: any }, ...options]}
      value={choice?.value ?? null}
      onChoose={(value, { label }) => onChange(value === null ? null : { value, label })}
      onClose={close}
    >
      <Loaded query={query}>{() => null}</Loaded>
    </ChoiceSheet>
  );
}
