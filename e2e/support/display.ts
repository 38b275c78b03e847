import { z } from 'zod';

const viewports = {
  320: { width: 320, height: 568 },
  390: { width: 390, height: 844 },
  tablet: { width: 820, height: 1180 },
};

const { E2E_WIDTH, E2E_LANGUAGE } = z
  .object({
    E2E_WIDTH: z.enum(['320', '390', 'tablet']).optional(),
    E2E_LANGUAGE: z.enum(['en', 'de', 'es']).optional(),
  })
  .parse(process.env);

export const display = {
  viewport: viewports[E2E_WIDTH ?? '390'],
  language: E2E_LANGUAGE ?? 'en',
  fileNameSuffix: [E2E_WIDTH, E2E_LANGUAGE].map((value) => (value ? `-${value}` : '')).join(''),
};
