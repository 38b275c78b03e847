import { act, fireEvent, screen } from '@testing-library/react-native';
import { Platform, StyleSheet } from 'react-native';

import { Badge, Button, ProgressBar, SegmentedControl, StatTile, SwitchRow } from '../../src/components/ui';
import { renderUi } from './renderUi';

test('a button ignores a second press while its promise is pending', () => {
  const onPress = jest.fn(() => new Promise(() => {}));
  renderUi(<Button label="Save" onPress={onPress} />);

  fireEvent.press(screen.getByRole('button', { name: 'Save' }));
  fireEvent.press(screen.getByRole('button', { name: 'Save', busy: true }));

  expect(onPress).toHaveBeenCalledTimes(1);
});

test('a button is enabled again once its promise has settled', async () => {
  renderUi(<Button label="Save" onPress={() => Promise.resolve()} />);

  await act(async () => fireEvent.press(screen.getByRole('button', { name: 'Save' })));

  expect(screen.getByRole('button', { name: 'Save' })).toBeEnabled();
});

test('pressing a switch row reports the opposite value', () => {
  const onChange = jest.fn();
  renderUi(<SwitchRow title="Warnings" value onChange={onChange} />);

  fireEvent.press(screen.getByRole('switch', { name: 'Warnings', checked: true }));

  expect(onChange).toHaveBeenCalledWith(false);
});

test('pressing a segment reports its value', () => {
  const onChange = jest.fn();
  const options = [
    { value: 7, label: '7 days' },
    { value: 30, label: '30 days' },
  ];
  renderUi(<SegmentedControl options={options} value={7} onChange={onChange} />);

  fireEvent.press(screen.getByRole('tab', { name: '30 days', selected: false }));

  expect(onChange).toHaveBeenCalledWith(30);
});

test('a badge caps its count at 99', () => {
  renderUi(<Badge count={100} />);

  expect(screen.getByText('99+')).toBeOnTheScreen();
});

test('a badge is hidden for a count of zero', () => {
  renderUi(<Badge count={0} />);

  expect(screen.queryByText('0')).toBeNull();
});

test.each([
  [1.4, 100],
  [-1, 0],
  [NaN, 0],
])('a progress bar shows the fraction %d as %d percent', (fraction, expectedPercent) => {
  renderUi(<ProgressBar label="Upload" fraction={fraction} />);

  expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({ now: expectedPercent });
});

test('a unit sets no line height on Android, where that would clip its number', () => {
  renderUi(<StatTile label="Oil" value="95" unit="°C" />);

  const { lineHeight } = StyleSheet.flatten(screen.getByText('°C').props.style);

  expect(lineHeight).toBe(Platform.select({ android: undefined, ios: 20 }));
});
