import type { TextInputProps } from 'react-native';

import { MAX_USER_ID_LENGTH } from '../../api/accounts';

/** For text that the keyboard must not change, in a field whose return key focuses the next one. */
export const verbatimInputProps: TextInputProps = {
  autoCapitalize: 'none',
  autoCorrect: false,
  returnKeyType: 'next',
  submitBehavior: 'submit',
};

export const serverAddressInputProps: TextInputProps = {
  ...verbatimInputProps,
  keyboardType: 'url',
  placeholder: 'https://plant.example.com',
};

export const userIdInputProps: TextInputProps = {
  ...verbatimInputProps,
  keyboardType: 'email-address',
  autoComplete: 'username',
  maxLength: MAX_USER_ID_LENGTH,
};
