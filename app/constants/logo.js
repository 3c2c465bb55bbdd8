/** A huddle seen from above: five players round a ball, as circles on a 100 × 100 square. */
export const LOGO = [
  { color: 'magenta', cx: 50, cy: 19, r: 15 },
  { color: 'orchid', cx: 82.3, cy: 42.5, r: 15 },
  { color: 'indigo', cx: 70, cy: 80.5, r: 15 },
  { color: 'success', cx: 30, cy: 80.5, r: 15 },
  { color: 'primary', cx: 17.7, cy: 42.5, r: 15 },
  { color: 'warning', cx: 50, cy: 53, r: 10 },
];
