import sharp from 'sharp';

const SCALE_VALUES = [0, 50, 100, 150, 200, 250];
const READING_BAR = 168;

/** The dial spans 270 degrees. */
function getAngle(value: number): number {
  return (value / 250) * 270 - 135;
}

function drawTick(value: number): string {
  const angle = getAngle(value);
  return `<g transform="rotate(${angle})">
    <line y1="-268" y2="-228" stroke="#222" stroke-width="8"/>
    <text transform="translate(0 -178) rotate(${-angle})" y="14" font-size="42">${value}</text>
  </g>`;
}

/** Draws a pressure gauge on a pipe, as a JPEG. */
export function drawGaugePhoto(): Promise<Buffer> {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="1200" height="900" font-family="sans-serif">
    <rect width="1200" height="900" fill="#3f5563"/>
    <rect y="790" width="1200" height="80" fill="#8b9399"/>
    <rect x="555" y="690" width="90" height="110" fill="#b79a4e"/>
    <g transform="translate(600 390)" text-anchor="middle">
      <circle r="305" fill="#f3f1e9" stroke="#b9bfc3" stroke-width="36"/>
      ${SCALE_VALUES.map(drawTick).join('')}
      <text y="150" font-size="48">bar</text>
      <path d="M-12 50L0 -240L12 50Z" fill="#b9211b" transform="rotate(${getAngle(READING_BAR)})"/>
      <circle r="26" fill="#222"/>
    </g>
  </svg>`;
  return sharp(Buffer.from(svg)).jpeg().toBuffer();
}
