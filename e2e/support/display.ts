import { z } from 'zod';

const viewports = {
  320: { width: 320, height: 568 },
  390: { width: 390, height: 844 },
  tablet: { width: 820, height: 1180 },
};

const { E2E_WIDTH, E2E_LANGUAGE, E2E_FONT_SCALE } = z
  .object({
    E2E_WIDTH: z.enum(['320', '390', 'tablet']).default('390'),
    E2E_LANGUAGE: z.enum(['en', 'de', 'es']).default('en'),
    E2E_FONT_SCALE: z.coerce.number().min(1).max(3).default(1),
  })
  .parse(process.env);

export const display = {
  viewport: viewports[E2E_WIDTH],
  language: E2E_LANGUAGE,
  fontScale: E2E_FONT_SCALE,
  /** Such as `390-en-100`: width, language and font scale in percent. */
  directoryName: `${E2E_WIDTH}-${E2E_LANGUAGE}-${Math.round(E2E_FONT_SCALE * 100)}`,
};
