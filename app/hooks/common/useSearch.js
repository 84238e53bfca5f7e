import debounce from 'lodash.debounce';
import { useEffect, useMemo, useState } from 'react';

const PAUSE_MS = 250;

/** `text` follows every key; `term` follows it after a pause, and is what to ask the server for. */
export function useSearch() {
  const [text, setText] = useState('');
  const [term, setTerm] = useState('');
  const settle = useMemo(() => debounce(setTerm, PAUSE_MS), []);
  useEffect(() => settle.cancel, [settle]);

  const onChangeText = (typed) => {
    setText(typed);
    settle(typed.trim());
  };
  return { text, term, onChangeText };
}
