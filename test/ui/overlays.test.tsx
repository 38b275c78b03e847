import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { AccessibilityInfo, BackHandler, Platform } from 'react-native';

import {
  CodeBlock,
  ConfirmSheet,
  dismissSheets,
  hideToast,
  ReorderableList,
  SelectField,
  Text,
} from '../../src/components/ui';
import { renderUi } from './renderUi';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }));

afterEach(() => act(hideToast));

function createConfirmSheet(props) {
  return (
    <ConfirmSheet
      isVisible
      title="Revoke bot?"
      confirmLabel="Revoke"
      onConfirm={() => {}}
      onClose={() => {}}
      {...props}
    />
  );
}

test('cancelling a confirmation closes it without confirming', async () => {
  const onClose = jest.fn();
  const onConfirm = jest.fn();
  renderUi(createConfirmSheet({ onClose, onConfirm }));

  fireEvent.press(await screen.findByRole('button', { name: 'Cancel' }));

  expect(onClose).toHaveBeenCalledTimes(1);
  expect(onConfirm).not.toHaveBeenCalled();
});

test('a sheet that its owner hides leaves the screen without calling onClose', async () => {
  const onClose = jest.fn();
  renderUi(createConfirmSheet({ onClose }));
  await screen.findByText('Revoke bot?');

  screen.rerender(createConfirmSheet({ onClose, isVisible: false }));

  await waitFor(() => expect(screen.queryByText('Revoke bot?')).not.toBeOnTheScreen());
  expect(onClose).not.toHaveBeenCalled();
});

test('navigation from outside a screen keeps a sheet that holds typed text', async () => {
  const onClose = jest.fn();
  renderUi(createConfirmSheet({ onClose, isDismissible: false }));
  await screen.findByText('Revoke bot?');

  dismissSheets();

  expect(onClose).not.toHaveBeenCalled();
});

test('a screen reader cannot reach the screen under a sheet', async () => {
  jest.mocked(AccessibilityInfo.isScreenReaderEnabled).mockResolvedValueOnce(true);

  renderUi(
    <>
      <Text>Press-07</Text>
      {createConfirmSheet()}
    </>,
  );

  expect(await screen.findByText('Revoke bot?')).toBeOnTheScreen();
  await waitFor(() => expect(screen.queryByText('Press-07')).not.toBeOnTheScreen());
});

test('a screen reader reaches the screen again once its sheet has closed', async () => {
  jest.mocked(AccessibilityInfo.isScreenReaderEnabled).mockResolvedValueOnce(true);
  renderUi(
    <>
      <Text>Press-07</Text>
      {createConfirmSheet()}
    </>,
  );
  await waitFor(() => expect(screen.queryByText('Press-07')).not.toBeOnTheScreen());

  screen.rerender(
    <>
      <Text>Press-07</Text>
      {createConfirmSheet({ isVisible: false })}
    </>,
  );

  expect(await screen.findByText('Press-07')).toBeOnTheScreen();
});

test('a select field reports the option chosen in its sheet', async () => {
  const onChange = jest.fn();
  const options = [
    { value: 'operator', label: 'Operator' },
    { value: 'admin', label: 'Admin' },
  ];
  renderUi(<SelectField label="Role" options={options} value="operator" onChange={onChange} />);

  fireEvent.press(screen.getByRole('button', { name: 'Role, Operator' }));
  fireEvent.press(await screen.findByRole('radio', { name: 'Admin' }));

  expect(onChange).toHaveBeenCalledWith('admin');
});

test('a list item can be moved without dragging', async () => {
  const onReorder = jest.fn();
  renderUi(
    <ReorderableList
      items={['Stop', 'Inspect', 'Measure']}
      getKey={String}
      getLabel={String}
      renderItem={(item) => <Text>{item}</Text>}
      onReorder={onReorder}
    />,
  );

  fireEvent.press(screen.getByRole('button', { name: 'Move Stop' }));
  fireEvent.press(await screen.findByRole('button', { name: 'Move down' }));

  expect(onReorder).toHaveBeenCalledWith(['Inspect', 'Stop', 'Measure']);
});

test.each([
  [true, 'Copied'],
  [false, 'Could not copy. Select the text instead.'],
])('a clipboard result of %s shows the toast "%s"', async (isCopied, expectedMessage) => {
  setStringAsync.mockResolvedValue(isCopied);
  renderUi(<CodeBlock code="swb_secret" />);

  fireEvent.press(screen.getByRole('button', { name: 'Copy' }));

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});

describe("Android's back button", () => {
  let listeners: (() => boolean | null | undefined)[];
  let restoreMocks: () => void;
  const pressBack = () => act(async () => listeners.at(-1)?.());

  beforeEach(() => {
    listeners = [];
    const platform = jest.replaceProperty(Platform, 'OS', 'android');
    const addListener = jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_event, listener) => {
      listeners.push(listener);
      return { remove: () => (listeners = listeners.filter((other) => other !== listener)) };
    });
    restoreMocks = () => {
      platform.restore();
      addListener.mockRestore();
    };
  });

  afterEach(() => restoreMocks());

  test('closes only the topmost sheet, also after the lower one has changed', async () => {
    const [closeLower, closeUpper] = [jest.fn(), jest.fn()];
    const createSheets = (isLowerDismissible: boolean) => (
      <>
        {createConfirmSheet({ onClose: closeLower, isDismissible: isLowerDismissible })}
        {createConfirmSheet({ onClose: closeUpper, title: 'Upper' })}
      </>
    );
    renderUi(createSheets(false));
    await screen.findByText('Upper');
    screen.rerender(createSheets(true));

    await pressBack();

    await waitFor(() => expect(closeUpper).toHaveBeenCalledTimes(1));
    expect(closeLower).not.toHaveBeenCalled();
  });

  test('leaves neither a sheet with typed text nor its screen', async () => {
    renderUi(createConfirmSheet({ isDismissible: false }));
    await screen.findByText('Revoke bot?');

    const isHandled = await pressBack();

    expect(isHandled).toBe(true);
    expect(screen.getByText('Revoke bot?')).toBeOnTheScreen();
  });
});
