import { useMutation } from '@tanstack/react-query';

import { ApiError, UNEXPECTED_RESPONSE_CODE } from '../../api/apiError';
import type { Schemas } from '../../api/client';
import { reportError } from '../../services/reportError';
import { startSession } from '../../sync/sessionLifecycle';

/** Exchanges form values for a token with `authenticate`, then starts the session. */
export function useAuthentication<Values extends { serverAddress: string }>(
  authenticate: (values: Values) => Promise<Schemas['SignIn']>,
) {
  return useMutation({
    mutationFn: async (values: Values) => {
      const { token, user } = await authenticate(values);
      // Another web server, or a captive portal, may answer 200 at a mistyped address.
      if (!token)
        throw new ApiError({
          code: UNEXPECTED_RESPONSE_CODE,
          status: 200,
          message: 'The sign-in response has no token',
        });
      await startSession({ serverAddress: values.serverAddress, token, user });
    },
    onError: (error) => reportError(error, 'Starting a session'),
  });
}
