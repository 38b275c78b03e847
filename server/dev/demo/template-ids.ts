/** Fixed, so that the simulated press can name the template in its alarm rules. */
export const OIL_CHECK_TEMPLATE_ID = '5f1c0e52-7a3b-4c19-9d64-0b8e2f6a4d07';
