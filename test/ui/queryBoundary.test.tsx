import { fireEvent, screen } from '@testing-library/react-native';

import { ApiError } from '../../src/api/apiError';
import { QueryBoundary, Text } from '../../src/components/ui';
import { renderUi } from './renderUi';

function renderBoundary(queryFields) {
  const query = { data: undefined, error: null, fetchStatus: 'idle', refetch: () => {}, ...queryFields };
  renderUi(<QueryBoundary query={query}>{(name) => <Text>{name}</Text>}</QueryBoundary>);
}

function createApiError(status) {
  return new ApiError({ code: 'test_error', message: 'Request failed', status });
}

test('the first fetch shows a skeleton', () => {
  renderBoundary({ fetchStatus: 'fetching' });

  expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
});

test('a paused query without cached data shows the offline state', () => {
  renderBoundary({ fetchStatus: 'paused' });

  expect(screen.getByText('You are offline')).toBeOnTheScreen();
});

test('a failed first fetch can be retried', () => {
  const refetch = jest.fn();
  renderBoundary({ error: createApiError(500), refetch });

  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));

  expect(refetch).toHaveBeenCalledTimes(1);
});

test('cached data stays visible after a failed refetch', () => {
  renderBoundary({ data: 'Press-07', error: createApiError(500) });

  expect(screen.getByText('Press-07')).toBeOnTheScreen();
});

test.each([
  [403, 'No permission'],
  [404, 'No longer available'],
])('a %d replaces cached data with "%s"', (status, expectedTitle) => {
  renderBoundary({ data: 'Press-07', error: createApiError(status) });

  expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
  expect(screen.queryByText('Press-07')).toBeNull();
});
