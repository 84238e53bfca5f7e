import { useState } from 'react';
import { useFormField } from '../../hooks/common/useFormField';
import { Captioned } from './Captioned';
import { ChoiceSheet } from './ChoiceSheet';
import { OpenerBox } from './OpenerBox';

/** A field of a Form that is one of `options` (see ChoiceSheet). `children` end the sheet. */
export function ChoiceField({ name, label, hint, icon, placeholder, options, style, children }) {
  const { value, error, setValue } = useFormField(name);
  const [open, setOpen] = useState(false);
  return (
    <Captioned label={label} hint={hint} error={error} style={style}>
      <OpenerBox
        label={label}
        icon={icon}
        text={options.find((option) => option.value === value)?.label}
        placeholder={placeholder}
        invalid={Boolean(error)}
        onPress={() => setOpen(true)}
      />
      <ChoiceSheet
        visible={open}
        title={label}
        options={options}
        value={value}
        onChoose={setValue}
        onClose={() => setOpen(false)}
      >
        {children}
      </ChoiceSheet>
    </Captioned>
  );
}
