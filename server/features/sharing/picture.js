import sharp from 'sharp';

export const PICTURE_PATH = '/share-picture.png';

// A pitch with two teams on it. It holds no text, since a server may have no fonts.
const DRAWING = `<svg xmlns="http://www.w3.org/2000/svg" width="1200" height="630">
  <linearGradient id="turf" x2="1" y2="1">
    <stop stop-color="#201925"/><stop offset="1" stop-color="#6B24AC"/>
  </linearGradient>
  <rect width="1200" height="630" fill="url(#turf)"/>
  <g fill="none" stroke="#B954EC" stroke-opacity="0.6" stroke-width="5">
    <rect x="70" y="60" width="1060" height="510" rx="28"/>
    <circle cx="600" cy="315" r="120"/>
    <path d="M600 60V570M70 185H230V445H70M1130 185H970V445H1130"/>
  </g>
  <g fill="none" stroke-width="64" stroke-linecap="round">
    <path stroke="#CC31E8" d="M150 315h.1M330 170h.1M330 460h.1M470 240h.1M500 400h.1"/>
    <path stroke="#4ECDC4" d="M1050 315h.1M870 170h.1M870 460h.1M700 230h.1M730 390h.1"/>
  </g>
  <circle cx="600" cy="315" r="22" fill="#FFE66D"/>
</svg>`;

let drawn;

/** The preview's picture where there is no cover to show. */
export const drawPicture = () => (drawn ??= sharp(Buffer.from(DRAWING)).png().toBuffer());
