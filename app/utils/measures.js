import { i18n } from '../locales';

/** "42 m", or "12.3 km" from ten kilometres up. */
export const formatMetres = (metres) =>
  metres < 10_000
    ? i18n.t('common.metres', { value: Math.round(metres) })
    : i18n.t('common.kilometres', { value: (metres / 1000).toFixed(1) });

/** "±12 m" */
export const formatAccuracy = (metres) =>
  metres == null ? i18n.t('common.unknown') : `±${formatMetres(Math.ceil(metres))}`;

/** "8h 05m" */
export function formatHours(hours) {
  const minutes = Math.max(0, Math.round(hours * 60));
  return i18n.t('common.duration', {
    hours: Math.floor(minutes / 60),
    minutes: String(minutes % 60).padStart(2, '0'),
  });
}

export const formatCoordinates = (lat, lng) => `${lat.toFixed(5)}, ${lng.toFixed(5)}`;

/** Cut, never rounded: 0.795 was flagged, so it must not read as 0.80. */
export const formatScore = (score) => score.toFixed(10).slice(0, 4);
