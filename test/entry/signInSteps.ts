import { fireEvent, screen } from '@testing-library/react-native';

import { SERVER_ADDRESS, USER_ID } from '../support';

export async function signIn({
  serverAddress = SERVER_ADDRESS,
  userId = USER_ID,
  password = 'correct horse',
} = {}) {
  fireEvent.changeText(await screen.findByLabelText('Server'), serverAddress);
  fireEvent.changeText(screen.getByLabelText('User ID'), userId);
  fireEvent.changeText(screen.getByLabelText('Password'), password);
  fireEvent.press(screen.getByRole('button', { name: 'Sign in' }));
}
