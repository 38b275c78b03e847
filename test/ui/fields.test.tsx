import { fireEvent, screen } from '@testing-library/react-native';
import { useForm } from 'react-hook-form';
import { AccessibilityInfo, Platform } from 'react-native';

import { Button, ControlledTextField, SearchField, TextField } from '../../src/components/ui';
import { renderUi } from './renderUi';

function NameForm() {
  const { control, handleSubmit } = useForm({ defaultValues: { name: '' } });
  return (
    <>
      <ControlledTextField control={control} name="name" label="Name" rules={{ required: 'Enter a name.' }} />
      <Button label="Save" onPress={handleSubmit(() => {})} />
    </>
  );
}

test('an error replaces the hint', () => {
  renderUi(<TextField label="Name" hint="3 to 60 characters" error="Too short" />);

  expect(screen.getByRole('alert', { name: 'Too short' })).toBeOnTheScreen();
  expect(screen.queryByText('3 to 60 characters')).toBeNull();
});

test('a secure field can be revealed', () => {
  renderUi(<TextField label="Password" isSecure />);

  fireEvent.press(screen.getByRole('button', { name: 'Show characters' }));

  expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', false);
});

test('a controlled field shows the validation error of its form', async () => {
  renderUi(<NameForm />);

  fireEvent.press(screen.getByRole('button', { name: 'Save' }));

  expect(await screen.findByText('Enter a name.')).toBeOnTheScreen();
});

test('the clear button empties a search field', () => {
  const onChangeText = jest.fn();
  renderUi(<SearchField label="Search" value="press" onChangeText={onChangeText} />);

  fireEvent.press(screen.getByRole('button', { name: 'Clear' }));

  expect(onChangeText).toHaveBeenCalledWith('');
});

test('an error is announced once with its label on iOS, and by its live region on Android', () => {
  const announce = jest.mocked(AccessibilityInfo.announceForAccessibilityWithOptions).mockClear();
  const { rerender } = renderUi(<TextField label="Name" />);

  rerender(<TextField label="Name" error="Too short" />);
  rerender(<TextField label="Name" error="Too short" value="A" />);

  expect(announce.mock.calls).toEqual(Platform.OS === 'ios' ? [['Name: Too short', { queue: true }]] : []);
  expect(screen.getByRole('alert')).toHaveProp('aria-live', 'polite');
});
