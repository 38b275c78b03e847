export * from './colors';
export * from './createThemedStyles';
export * from './fonts';
export * from './metrics';
export * from './ThemeProvider';
export * from './themes';
export * from './typography';
