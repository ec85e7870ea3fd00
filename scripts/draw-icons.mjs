// Draws the app's icons. Run `node scripts/draw-icons.mjs` after changing the mark, and commit the pictures.
import { mkdir } from "node:fs/promises";
import sharp from "sharp";

const [PAGE, ACCENT] = ["#0a1720", "#77c8d1"];

// A drop with a line of results cut out of it, on a square of 100.
const mark = (color) => `
  <mask id="line">
    <rect width="100" height="100" fill="white"/>
    <path d="M31 70 44 57 55 67 69 52" fill="none" stroke="black" stroke-width="4.5" stroke-linejoin="round"/>
    <circle cx="31" cy="70" r="5"/><circle cx="69" cy="52" r="5"/>
  </mask>
  <path d="M47 6.5q3-3.5 6 0C64 19 84 41 84 62a34 34 0 0 1-68 0C16 41 36 19 47 6.5Z" fill="${color}" mask="url(#line)"/>`;

const ICONS = [
  { path: "assets/icon.png", size: 1024, share: 0.66, ground: PAGE },
  // Android's launchers show only a circle of 66 parts in 108.
  { path: "assets/adaptive-icon.png", size: 1024, share: 0.52 },
  { path: "assets/notification-icon.png", size: 96, share: 0.95, color: "white" },
  { path: "public/favicon.png", size: 48, share: 1 },
  { path: "public/icon-192.png", size: 192, share: 0.66, ground: PAGE },
  { path: "public/icon-512.png", size: 512, share: 0.66, ground: PAGE },
];

const mobile = `${import.meta.dirname}/../mobile`;
await mkdir(`${mobile}/assets`, { recursive: true });

for (const { path, size, share, ground, color = ACCENT } of ICONS) {
  const side = 100 / share;
  const box = `${50 - side / 2} ${50 - side / 2} ${side} ${side}`;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}" viewBox="${box}">${mark(color)}</svg>`;
  const picture = sharp(Buffer.from(svg));
  await (ground ? picture.flatten({ background: ground }) : picture).png().toFile(`${mobile}/${path}`);
}
