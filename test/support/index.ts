export * from './factories';
export * from './fakeServer';
export * from './fakeServices';
export * from './renderApp';
export * from './testEnvironment';
