import { ApiError } from '../../src/api/apiError';
import { getErrorMessage } from '../../src/i18n/getErrorMessage';

test('a request without a response reads "Server not reachable"', () => {
  const error = new ApiError({ code: 'network_error', status: null, message: 'GET /me failed' });

  expect(getErrorMessage(error)).toBe('Server not reachable');
});

test('an untranslated code falls back to the text for its status', () => {
  const error = new ApiError({ code: 'added_in_a_later_version', status: 403, message: 'role is operator' });

  expect(getErrorMessage(error)).toBe('Your role does not allow this.');
});

test('the message of an unexpected error is never shown', () => {
  expect(getErrorMessage(new TypeError('undefined is not a function'))).toBe(
    'Something went wrong. Try again.',
  );
});
