import * as fc from 'fast-check';
import { DARK_THEME, LIGHT_THEME } from '../constants/theme';
import { sketchGeofence } from '../utils/geofenceSketch';

function luminance(hex) {
  const linear = (at) => {
    const value = parseInt(hex.slice(at, at + 2), 16) / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  };
  return 0.2126 * linear(1) + 0.7152 * linear(3) + 0.0722 * linear(5);
}

function contrast(pair) {
  const [darker, lighter] = pair.map(luminance).sort((a, b) => a - b);
  return (lighter + 0.05) / (darker + 0.05);
}

test.each([
  ['light', LIGHT_THEME],
  ['dark', DARK_THEME],
])('all %s text has a contrast of 4.5 on each ground that it is drawn on', (_, { colors, tones }) => {
  const inks = [colors.text, colors.secondary, colors.muted, ...Object.values(tones).map(({ text }) => text)];
  const pairs = [
    ...inks.flatMap((ink) => [colors.page, colors.card, colors.chip].map((ground) => [ink, ground])),
    ...Object.values(tones).map(({ text, fill }) => [text, fill]),
    [colors.onButton, colors.button],
    [colors.onAccent, colors.accent],
    [colors.onAccent, tones.error.text],
  ];
  expect(pairs.filter((pair) => contrast(pair) < 4.5)).toEqual([]);
});

test('the diagram keeps the circle and the person in view, wherever they are', () => {
  const degrees = (most) => fc.double({ min: -most, max: most, noNaN: true });
  const location = fc.record({
    latitude: degrees(90),
    longitude: degrees(180),
    radiusM: fc.integer({ min: 50, max: 500 }),
  });
  const position = fc.record({ lat: degrees(90), lng: degrees(180) });

  const inView = (where) => {
    const { office, person } = sketchGeofence({ ...where, width: 300, height: 200, margin: 20 });
    const fits = ({ x, y }, reach) => x >= reach && x <= 300 - reach && y >= reach && y <= 200 - reach;
    return office.radius > 30 && fits(office, office.radius) && fits(person, 10);
  };
  fc.assert(fc.property(fc.record({ location, position }), inView), { seed: 1 });
});
