// Redraws the app's icons from mark.svg: node mobile/assets/render-icons.mjs
import { Buffer } from 'node:buffer';
import { readFile } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import sharp from 'sharp';

const here = (name) => fileURLToPath(new URL(name, import.meta.url));
const mark = (await readFile(here('mark.svg'), 'utf8')).replace(/<\/?svg[^>]*>/g, '');
const ground = (radius) => `<rect width="1024" height="1024" rx="${radius}" fill="#4F46E5"/>`;

const icons = [
  ['icon.png', 1024, ground(0) + mark],
  ['splash-icon.png', 512, ground(230) + mark],
  ['favicon.png', 96, ground(230) + mark],
  // Android crops an adaptive icon to its middle two thirds.
  ['adaptive-icon.png', 1024, `<g transform="translate(154 154) scale(.7)">${mark}</g>`],
];

for (const [name, size, drawing] of icons) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 1024 1024">${drawing}</svg>`;
  await sharp(Buffer.from(svg)).resize(size).png().toFile(here(name));
}
