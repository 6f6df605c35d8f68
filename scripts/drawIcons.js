// Draws the images in Frontend/assets and Frontend/public: a mortarboard in a speech balloon.
import path from 'node:path';
import sharp from 'sharp';
import { frontendDir } from '../Backend/utils/startup/paths.js';
import { palettes } from '../Frontend/Src/Theme/palettes.js';

const { primary, onPrimary } = palettes.light;

// On a square of 100. The balloon has one sharp corner, like the chat's.
const BALLOON =
  'M32 0H68A32 32 0 0 1 100 32V68A32 32 0 0 1 68 100H7A7 7 0 0 1 0 93V32A32 32 0 0 1 32 0Z';
const CAP = `
  <path d="M50 27L80 43L50 59L20 43Z" stroke-width="4" />
  <path d="M33 58L50 67L67 58V68Q50 81 33 68Z" stroke-width="3" />
  <path d="M80 43V63" stroke-width="4" stroke-linecap="round" />`;

/** `share` is how much of the picture's width the balloon takes. Without `cap`, it is cut out. */
function picture({ share, balloon, cap, ground = 'none' }) {
  const drawCap = (ink) => `<g fill="${ink}" stroke="${ink}" stroke-linejoin="round">${CAP}</g>`;
  const side = 100 / share;
  const corner = (100 - side) / 2;
  return `<svg xmlns="http://www.w3.org/2000/svg" width="1024" height="1024"
      viewBox="${corner} ${corner} ${side} ${side}">
    <mask id="cut"><path d="${BALLOON}" fill="white" />${drawCap('black')}</mask>
    <rect x="${corner}" y="${corner}" width="${side}" height="${side}" fill="${ground}" />
    <path d="${BALLOON}" fill="${balloon}" ${cap ? '' : 'mask="url(#cut)"'} />
    ${cap ? drawCap(cap) : ''}
  </svg>`;
}

const ICON = { share: 0.62, balloon: onPrimary, ground: primary };

const IMAGES = {
  icon: { ...ICON, size: 1024 },
  // Android crops these two to a circle, which must hold the sharp corner.
  'icon-foreground': { size: 1024, share: 0.42, balloon: onPrimary },
  splash: { size: 1024, share: 0.7, balloon: primary, cap: onPrimary },
  notification: { size: 96, share: 0.86, balloon: onPrimary },
  favicon: { size: 64, share: 1, balloon: primary, cap: onPrimary },
  'icon-180': { ...ICON, folder: 'public', size: 180 },
  'icon-192': { ...ICON, folder: 'public', size: 192 },
  'icon-512': { ...ICON, folder: 'public', size: 512 },
  // A launcher may crop this one to a circle of 80%.
  'icon-maskable': { ...ICON, folder: 'public', size: 512, share: 0.54 },
};

for (const [name, { size, folder = 'assets', ...look }] of Object.entries(IMAGES)) {
  const image = sharp(Buffer.from(picture(look))).resize(size);
  // The App Store refuses an icon with an alpha channel.
  if (look.ground) image.removeAlpha();
  await image.png().toFile(path.join(frontendDir, folder, `${name}.png`));
}
