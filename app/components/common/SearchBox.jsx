import { useTranslation } from 'react-i18next';
import { IconButton } from './Button';
import { Input } from './Input';

/** Pair it with `useSearch`, which waits for a pause in the typing. */
export function SearchBox({ value, onChangeText, placeholder }) {
  const { t } = useTranslation();
  const clear = (
    <IconButton
      icon="close-circle"
      color="muted"
      fill="transparent"
      label={t('common.clear')}
      onPress={() => onChangeText('')}
    />
  );
  return (
    <Input
      icon="search"
      role="searchbox"
      aria-label={placeholder}
      placeholder={placeholder}
      value={value}
      onChangeText={onChangeText}
      maxLength={100}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      right={value ? clear : null}
      style={{ minHeight: 48 }}
    />
  );
}
