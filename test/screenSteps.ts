import { fireEvent, screen, waitFor } from '@testing-library/react-native';

// Each step waits for its element. Of several matches, the last belongs to the topmost screen or sheet.

export async function pressButton(name: string | RegExp) {
  const button = await waitFor(() => {
    const lastButton = screen.getAllByRole('button', { name }).at(-1)!;
    expect(lastButton).toBeEnabled();
    return lastButton;
  });
  fireEvent.press(button);
}

export async function pressText(text: string) {
  fireEvent.press((await screen.findAllByText(text)).at(-1)!);
}

export async function enterText(label: string, text: string) {
  fireEvent.changeText((await screen.findAllByLabelText(label)).at(-1)!, text);
}
