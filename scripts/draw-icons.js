// Draws the app's icons from app/assets/logo.svg. Run it after changing the logo.
import { fileURLToPath } from 'node:url';
import sharp from 'sharp';

const asset = (name) => fileURLToPath(new URL(`../app/assets/${name}`, import.meta.url));

const PAGE = '#201925';
const ICONS = [
  { name: 'icon.png', side: 1024, logo: 700, background: PAGE },
  // Android may crop an adaptive icon to the circle that fills its middle three fifths.
  { name: 'adaptive-icon.png', side: 1024, logo: 560 },
  { name: 'logo.png', side: 512, logo: 512 },
  { name: 'favicon.png', side: 48, logo: 48 },
  // For a web app on a home screen. A maskable icon may be cropped to its middle four fifths.
  { name: '../public/icons/180.png', side: 180, logo: 124, background: PAGE },
  { name: '../public/icons/192.png', side: 192, logo: 132, background: PAGE },
  { name: '../public/icons/512.png', side: 512, logo: 350, background: PAGE },
  { name: '../public/icons/maskable.png', side: 512, logo: 290, background: PAGE },
];

for (const { name, side, logo, background } of ICONS) {
  const input = await sharp(asset('logo.svg'), { density: 720 }).resize(logo).toBuffer();
  const canvas = { width: side, height: side, channels: 4, background: background ?? '#0000' };
  const icon = sharp({ create: canvas }).composite([{ input }]);
  // The App Store refuses an icon with an alpha channel.
  await (background ? icon.removeAlpha() : icon).toFile(asset(name));
}
