function getRequiredVariable(name: string): string {
  const value = process.env[name];
  if (!value) throw new Error(`${name} is not set; global-setup.ts sets it when Playwright starts`);
  return value;
}

export function getAppUrl(): string {
  return getRequiredVariable('E2E_APP_URL');
}

export function getServerUrl(): string {
  return getRequiredVariable('E2E_SERVER_URL');
}

export function getTestDatabaseUrl(): string {
  return getRequiredVariable('E2E_DATABASE_URL');
}
