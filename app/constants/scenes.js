const ring = (r) => `M${200 - r} 90a${r} ${r} 0 1 0 ${2 * r} 0a${r} ${r} 0 1 0 ${-2 * r} 0`;
const lane = (r) => `M130 ${90 - r}H270a${r} ${r} 0 0 1 0 ${2 * r}H130a${r} ${r} 0 0 1 0 ${-2 * r}`;
const wave = (y) => `M-40 ${y}q30 -22 60 0${'t60 0'.repeat(7)}`;
const ridge = (y) => `M-40 ${y}l90 -50l45 35l60 -70l70 75l40 -30l60 55l55 -60l40 30`;

/** Line drawings for covers, as SVG paths on a 400 × 180 field. */
export const SCENES = {
  pitch: `${ring(62)}M200 -60V28M200 152V240M-40 20H62V160H-40M440 20H338V160H440M62 58a40 40 0 0 1 0 64M338 58a40 40 0 0 0 0 64`,
  court:
    'M20 10H380V170H20ZM20 30H380M20 150H380M100 30V150M300 30V150M100 90H150M250 90H300M200 -10V40M200 140V190',
  track: [54, 74, 94, 114, 134].map(lane).join(''),
  water: [-10, 25, 60, 95, 130, 165, 200].map(wave).join(''),
  hills: [70, 120, 170, 220].map(ridge).join(''),
  rings: [60, 90, 125, 165, 210].map(ring).join(''),
};
