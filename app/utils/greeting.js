/** The text key of the greeting for the phone's time of day. */
export function greetingKey(now = new Date()) {
  const hour = now.getHours();
  if (hour >= 4 && hour < 12) return 'home.greeting.morning';
  return hour >= 12 && hour < 18 ? 'home.greeting.afternoon' : 'home.greeting.evening';
}
