const tone = (fill, border, text) => ({ fill, border, text });

export const LIGHT_THEME = {
  dark: false,
  colors: {
    page: '#F4F5F7',
    card: '#FFFFFF',
    chip: '#F1F2F5',
    skeleton: '#EDEEF1',
    border: '#EBECF0',
    outline: '#D5D7DE',
    divider: '#F0F1F4',
    text: '#110E11',
    secondary: '#55555F',
    muted: '#6B6B76',
    button: '#110E11',
    onButton: '#FFFFFF',
    accent: '#23307A',
    onAccent: '#FFFFFF',
  },
  tones: {
    accent: tone('#ECEFFF', '#C5CDFB', '#23307A'),
    success: tone('#E9F7EE', '#B7E4C7', '#0A7C3E'),
    warning: tone('#FFF4E5', '#FDE4B0', '#9A5B00'),
    error: tone('#FDECEC', '#FECDD3', '#B00E0E'),
    info: tone('#EAF2FE', '#CADBFF', '#1B4FA8'),
    neutral: tone('#F1F2F5', '#EBECF0', '#55555F'),
  },
  lift: { boxShadow: '0 4px 12px rgba(11, 11, 20, 0.06)' },
};

export const DARK_THEME = {
  dark: true,
  colors: {
    page: '#0B0B0D',
    card: '#1B1B1F',
    chip: '#26262B',
    skeleton: '#26262B',
    border: '#2A2A30',
    outline: '#3C3C44',
    divider: '#232328',
    text: '#F5F5F7',
    secondary: '#B4B4BE',
    muted: '#92929E',
    button: '#F5F5F7',
    onButton: '#110E11',
    accent: '#A5B4FF',
    onAccent: '#110E11',
  },
  tones: {
    accent: tone('#1A1F3D', '#323C78', '#A5B4FF'),
    success: tone('#12301F', '#1D4A30', '#5FD98D'),
    warning: tone('#33240D', '#4A3612', '#EFB35C'),
    error: tone('#361618', '#4E2226', '#F58A8A'),
    info: tone('#132039', '#1E3260', '#8CB4F5'),
    neutral: tone('#26262B', '#2A2A30', '#B4B4BE'),
  },
  // A shadow cannot be seen on a dark page; the border does its work.
  lift: {},
};

/** What is drawn over a camera preview or the near-black hero, the same in both themes. */
export const ON_DARK = {
  ground: '#110E11',
  mask: 'rgba(0, 0, 0, 0.55)',
  chip: 'rgba(255, 255, 255, 0.18)',
  text: '#FFFFFF',
  muted: '#B4B4BE',
  success: '#5FD98D',
};

export const SPACE = { none: 0, xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 };
export const CORNER = { chip: 8, tile: 12, field: 16, card: 20, sheet: 24, round: 999 };
export const ICON_SIZE = { sm: 16, md: 20, lg: 24 };

export const TOUCH_TARGET = 44;
export const ROW_HEIGHT = 56;
export const HEADER_HEIGHT = 56;

/** Keeps a column readable in a desk browser. */
export const READABLE = { width: '100%', maxWidth: 640, alignSelf: 'center' };

/** From this window width a list and its detail stand side by side, in a page no wider than `widest`. */
export const DESK = { from: 1000, widest: 1200 };

const face = (fontSize, lineHeight, fontWeight) => ({ fontSize, lineHeight, fontWeight });

export const TYPE = {
  clock: face(44, 52, '700'),
  display: face(28, 34, '700'),
  title: face(22, 28, '700'),
  heading: face(17, 22, '600'),
  label: face(15, 20, '600'),
  body: face(15, 21, '400'),
  detail: face(13, 18, '500'),
  caption: face(12, 16, '500'),
  micro: face(11, 14, '500'),
};
