import { StyleSheet } from 'react-native';

/** A `#RRGGBB` colour at the given opacity. */
export const tint = (color, opacity) =>
  color +
  Math.round(opacity * 255)
    .toString(16)
    .padStart(2, '0');

const WHITE = '#FFFFFF';

export const colors = {
  page: '#201925',
  card: '#2A1E30',
  selected: '#351C3C',
  surround: '#17121B',
  primary: '#9333EA',
  magenta: '#CC31E8',
  orchid: '#B954EC',
  indigo: '#667EEA',
  // Magenta and violet are too dark to read as text on the page.
  accent: '#DD74F1',
  text: WHITE,
  muted: '#B8A5C4',
  success: '#4ECDC4',
  warning: '#FFE66D',
  danger: '#FF6B6B',
  onBright: '#201925',
  border: tint(WHITE, 0.35),
  hairline: tint('#B954EC', 0.22),
  fill: tint(WHITE, 0.1),
  faint: tint(WHITE, 0.05),
  scrim: tint('#000000', 0.7),
  clear: 'transparent',
};

/** For activity types and avatars. Each is readable on the page, and carries `onBright` text. */
export const hues = {
  green: '#6EE7A0',
  lime: '#C6EB6B',
  yellow: colors.warning,
  orange: '#FFA45C',
  coral: '#FF8A8A',
  pink: '#FF8FD0',
  lilac: '#C9A2FF',
  blue: '#7DB8FF',
  ice: '#A5E6FF',
  teal: colors.success,
};

export const gradients = {
  line: [colors.orchid, colors.indigo, colors.orchid],
  action: ['#B01FCB', '#7C3AED'],
  rim: [tint(colors.orchid, 0.7), tint(colors.indigo, 0.35)],
};

export const glow = {
  line: `0 0 8px ${tint(colors.orchid, 0.7)}`,
  button: `0 4px 14px ${tint(colors.primary, 0.35)}`,
  raised: `0 8px 24px ${tint('#000000', 0.45)}`,
};

export const space = { xxs: 4, xs: 8, sm: 12, md: 16, lg: 20, xl: 24, xxl: 32 };
export const radius = { sm: 12, md: 16, lg: 20, xl: 24, pill: 999 };
export const size = { target: 44, button: 56, header: 60, icon: 20, iconSmall: 14, column: 560 };

export const fonts = {
  regular: 'Montserrat-Regular',
  medium: 'Montserrat-Medium',
  semibold: 'Montserrat-SemiBold',
  bold: 'Montserrat-Bold',
};

const face = (fontFamily, fontSize, lineHeight) => ({ fontFamily, fontSize, lineHeight });

export const typography = StyleSheet.create({
  display: face(fonts.bold, 32, 38),
  title: face(fonts.bold, 24, 30),
  heading: face(fonts.bold, 20, 26),
  subheading: face(fonts.bold, 18, 24),
  rowTitle: face(fonts.bold, 17, 22),
  body: face(fonts.regular, 16, 23),
  strong: face(fonts.semibold, 16, 22),
  label: face(fonts.semibold, 14, 19),
  detail: face(fonts.regular, 14, 20),
  small: face(fonts.medium, 13, 18),
  caption: face(fonts.semibold, 11, 15),
  tag: { ...face(fonts.bold, 11, 15), letterSpacing: 0.5, textTransform: 'uppercase' },
});

/**
 * How many times its size a phone's setting may make text. As on Android's largest setting, it
 * gains at most 12 points, so that a heading's words still fit a line. Bars have less room.
 */
export const growth = {
  of: (variant) => 1 + 12 / typography[variant].fontSize,
  inBars: 1.2,
};

export const layout = StyleSheet.create({
  // Without a minimum width, a browser will not break a long word to fit.
  fill: { flex: 1, minWidth: 0 },
  shrink: { flexShrink: 1, minWidth: 0 },
  grow: { flexGrow: 1 },
  wholeLine: { width: '100%' },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  between: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.sm,
  },
  wrap: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.xs },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: space.xs },
  stack: { gap: space.sm },
  center: { alignItems: 'center', justifyContent: 'center' },
  footer: {
    gap: space.xs,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderTopWidth: 1,
    borderTopColor: colors.hairline,
  },
  listRow: {
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderBottomWidth: 1,
    borderBottomColor: colors.hairline,
  },
  column: { flex: 1, width: '100%', maxWidth: size.column, alignSelf: 'center' },
});
