export function onBackKey(handler) {
  const listener = (event) => event.key === 'Escape' && handler();
  document.addEventListener('keyup', listener);
  return () => document.removeEventListener('keyup', listener);
}
