/** Returns the function that cancels the timer. */
export function setTimer(callback, ms) {
  const timer = setTimeout(callback, ms);
  return () => clearTimeout(timer);
}
