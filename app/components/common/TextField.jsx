import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormField } from '../../hooks/common/useFormField';
import { IconButton } from './Button';
import { Captioned } from './Captioned';
import { Input } from './Input';

/** A text field of a Form. `secret` hides the text behind a reveal button. Other props go to the TextInput. */
export function TextField({ name, label, hint, secret, style, ...input }) {
  const { t } = useTranslation();
  const { value, error, setValue, touch } = useFormField(name);
  const [revealed, setRevealed] = useState(false);
  const text = String(value ?? '');

  const secrecy = secret && {
    secureTextEntry: !revealed,
    autoCapitalize: 'none',
    autoCorrect: false,
    right: (
      <IconButton
        icon={revealed ? 'eye-off-outline' : 'eye-outline'}
        color="muted"
        fill="transparent"
        label={t(revealed ? 'common.hidePassword' : 'common.showPassword')}
        onPress={() => setRevealed(!revealed)}
      />
    ),
  };

  return (
    <Captioned label={label} hint={hint} error={error} style={style}>
      <Input
        aria-label={label}
        value={text}
        invalid={Boolean(error)}
        onChangeText={setValue}
        // Passing through an empty field is not yet a mistake.
        onBlur={text ? touch : undefined}
        {...secrecy}
        {...input}
      />
    </Captioned>
  );
}
