import { useTranslation } from 'react-i18next';
import { useFormField } from '../../hooks/common/useFormField';
import { Button } from './Button';

/** Empties an optional date or time field of a Form, which a phone's picker cannot do. */
export function ClearFieldButton({ name, title }) {
  const { t } = useTranslation();
  const { value, setValue } = useFormField(name);
  return value ? (
    <Button variant="plain" title={title ?? t('common.clear')} onPress={() => setValue('')} />
  ) : null;
}
