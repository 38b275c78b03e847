import { recordError } from '@react-native-firebase/crashlytics';
import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { Text } from 'react-native';

import { ErrorBoundary } from '../../src/components/layout/ErrorBoundary';
import { createNativeCrashReporting } from '../../src/services/crashReporting';
import { installServices } from '../../src/services/services';
import { createFakeServices } from '../support/fakeServices';

jest.mock('@react-native-firebase/crashlytics', () => ({
  getCrashlytics: () => ({ isCrashlyticsCollectionEnabled: true }),
  recordError: jest.fn(),
}));

afterEach(() => jest.restoreAllMocks());

test('a report holds the error type and context but not the error message', async () => {
  createNativeCrashReporting(true).recordError(
    new SyntaxError('Unexpected token in "Die change is done"'),
    'Loading the queue',
  );

  await waitFor(() => expect(recordError).toHaveBeenCalled());
  const reportedError = jest.mocked(recordError).mock.calls[0]![1];
  expect(reportedError).toMatchObject({ name: 'SyntaxError', message: 'Loading the queue' });
  expect(reportedError.stack).not.toContain('Die change');
});

test.each([
  ['an error', new TypeError('Cannot read "Die change is done"')],
  ['a thrown text', 'Die change is done'],
])('%s that is fatal reaches the crash handler without its message', async (_kind, thrownValue) => {
  const handleCrash = jest.fn();
  jest.spyOn(ErrorUtils, 'getGlobalHandler').mockReturnValue(handleCrash);
  const setGlobalHandler = jest.spyOn(ErrorUtils, 'setGlobalHandler').mockImplementation(() => {});
  createNativeCrashReporting(true);
  await waitFor(() => expect(setGlobalHandler).toHaveBeenCalled());

  setGlobalHandler.mock.calls[0]![0](thrownValue, true);

  expect(handleCrash).toHaveBeenCalledWith(expect.objectContaining({ message: 'Uncaught error' }), true);
  expect(handleCrash.mock.calls[0][0].stack).not.toContain('Die change');
});

test('a screen that throws is reported and can be tried again', () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const services = createFakeServices('');
  installServices(services);
  let isBroken = true;
  function FlakyScreen() {
    if (isBroken) throw new Error('Rendering failed');
    return <Text>Recovered</Text>;
  }
  render(
    <ErrorBoundary>
      <FlakyScreen />
    </ErrorBoundary>,
  );

  isBroken = false;
  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));

  expect(screen.getByText('Recovered')).toBeOnTheScreen();
  expect(services.crashReporting.recordError).toHaveBeenCalledWith(expect.any(Error), 'Rendering a screen');
});
