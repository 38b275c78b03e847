import { recordError } from '@react-native-firebase/crashlytics';
import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { Text } from 'react-native';

import { ErrorBoundary } from '../../src/components/layout/ErrorBoundary';
import { createNativeCrashReporting } from '../../src/services/crashReporting';
import { installServices } from '../../src/services/services';
import { createFakeServices } from '../support/fakeServices';

jest.mock('@react-native-firebase/crashlytics', () => ({
  getCrashlytics: jest.fn(),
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
