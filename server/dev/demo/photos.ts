import sharp from 'sharp';
import type { Media } from '../../src/features/media/schemas.js';
import type { DemoApiClient } from './api-client.js';

/** A pressure gauge on a pipe. Its dial spans 270 degrees. */
function drawGauge(valueBar: number, maxBar: number): string {
  const getAngle = (value: number) => (value / maxBar) * 270 - 135;
  const ticks = [0, 1, 2, 3, 4, 5].map((index) => {
    const value = (index * maxBar) / 5;
    return `<g transform="rotate(${getAngle(value)})">
      <line y1="-268" y2="-228" stroke="#222" stroke-width="8"/>
      <text transform="translate(0 -178) rotate(${-getAngle(value)})" y="14" font-size="42">${value}</text>
    </g>`;
  });
  return `<rect width="1200" height="900" fill="#3f5563"/>
    <rect y="790" width="1200" height="80" fill="#8b9399"/>
    <rect x="555" y="690" width="90" height="110" fill="#b79a4e"/>
    <g transform="translate(600 390)" text-anchor="middle">
      <circle r="305" fill="#f3f1e9" stroke="#b9bfc3" stroke-width="36"/>
      ${ticks.join('')}
      <text y="150" font-size="48">bar</text>
      <path d="M-12 50L0 -240L12 50Z" fill="#b9211b" transform="rotate(${getAngle(valueBar)})"/>
      <circle r="26" fill="#222"/>
    </g>`;
}

/** A stamped steel bracket on a bench mat, with `overlay` drawn on top of it. */
function drawBracket(overlay = ''): string {
  const outline = `M-420 -110a50 50 0 0 1 50 -50h740a50 50 0 0 1 50 50v220a50 50 0 0 1 -50 50h-740
    a50 50 0 0 1 -50 -50z M-350 0a60 60 0 1 0 120 0a60 60 0 1 0 -120 0 M230 0a60 60 0 1 0 120 0
    a60 60 0 1 0 -120 0 M-60 -28a28 28 0 0 0 0 56h120a28 28 0 0 0 0 -56z`;
  return `<linearGradient id="steel">
      <stop stop-color="#c9ced2"/><stop offset=".2" stop-color="#e6e9eb"/><stop offset=".3" stop-color="#8d959b"/>
      <stop offset=".34" stop-color="#d5dadd"/><stop offset=".66" stop-color="#bcc2c7"/>
      <stop offset=".7" stop-color="#7d858b"/><stop offset=".8" stop-color="#d9dde0"/>
      <stop offset="1" stop-color="#aab1b6"/>
    </linearGradient>
    <rect width="1200" height="900" fill="#27493f"/>
    <g transform="translate(600 450) rotate(-9)" fill-rule="evenodd">
      <path d="${outline}" transform="translate(10 18)" opacity=".4"/>
      <path d="${outline}" fill="url(#steel)" stroke="#f2f4f5" stroke-width="3"/>
      ${overlay}
    </g>`;
}

const drawings = {
  accumulator: drawGauge(168, 250),
  filter: drawGauge(12, 25),
  part: drawBracket(),
  burr: drawBracket(`<path d="M-345 -26l22 6l-8 -24l22 10l2 -24l14 18l10 -20a60 60 0 0 0 -62 34" fill="#fff"/>
    <ellipse cx="-300" cy="-10" rx="105" ry="98" fill="none" stroke="#d62a20" stroke-width="11"/>`),
};

export type PhotoName = keyof typeof drawings;

/** Returns the media ID. */
export async function uploadPhoto(api: DemoApiClient, ecosystemId: string, name: PhotoName): Promise<string> {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="1200" height="900" font-family="sans-serif">
    ${drawings[name]}
  </svg>`;
  const jpeg = await sharp(Buffer.from(svg)).jpeg().toBuffer();
  const form = new FormData();
  form.set('file', new Blob([new Uint8Array(jpeg)]), `${name}.jpg`);
  return (await api.post<Media>(`/media?ecosystemId=${ecosystemId}`, form)).id;
}
