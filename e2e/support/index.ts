export { expect } from '@playwright/test';

export { createApiClient } from './api-client';
export { captureScreen } from './capture';
export {
  cancelSheet,
  chooseOption,
  fillInput,
  getButton,
  goBack,
  pressButton,
  pressSheetButton,
} from './controls';
export {
  enterEcosystem,
  openDrawerEntry,
  openTab,
  signIn,
  SIGN_IN_SERVER_ADDRESS,
  type Device,
} from './device';
export { test } from './fixtures';
export { createEmptyPlant, createPlant, createServerAdmin, type TestBot, type TestUser } from './plant';
export { listPushes, runSql } from './server';
export { t } from './translate';
