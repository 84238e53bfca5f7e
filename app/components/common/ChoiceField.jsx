import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormField } from '../../hooks/useFormField';
import { AppText } from './AppText';
import { ChoiceSheet } from './ChoiceSheet';
import { Captioned } from './Form';
import { Icon } from './Icon';
import { useBoxStyle } from './Input';
import { Tappable } from './Tappable';

/** A box that looks like a field and opens a picker. */
export function OpenerBox({ label, text, placeholder, icon, invalid, onPress }) {
  const { t } = useTranslation();
  const shown = text || placeholder || t('common.choose');
  return (
    <Tappable shrinkTo={0.99} label={`${label}, ${shown}`} onPress={onPress} style={useBoxStyle({ invalid })}>
      {icon && <Icon name={icon} color="muted" />}
      <AppText color={text ? 'text' : 'muted'} numberOfLines={2} style={{ flex: 1, fontSize: 16 }}>
        {shown}
      </AppText>
      <Icon name="chevron-down" size="sm" color="muted" />
    </Tappable>
  );
}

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
