import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { createApp } from '../../src/create-app';
import { createTestDevice } from './test-device';

/** Starts the app as a tap on `url` would, signed in as `account` if one is given. */
export async function launchApp({ url = null, account, device = createTestDevice() } = {}) {
  if (account)
    await device.secureStorage.setItem(
      'credentials',
      JSON.stringify({ token: account.token, user: account }),
    );
  jest.mocked(Linking.getInitialURL).mockResolvedValue(url);
  const App = createApp(device);
  render(<App />);
  return device;
}

/** Presses the topmost match, once it is enabled: a sheet comes after the screen beneath it. */
export async function pressButton(name, role = 'button') {
  fireEvent.press((await screen.findAllByRole(role, { name, disabled: false })).at(-1));
}

export async function fillFields(valuesByLabel) {
  for (const [label, value] of Object.entries(valuesByLabel))
    fireEvent.changeText(await screen.findByLabelText(label), value);
}

export function waitForText(text) {
  return screen.findAllByText(text);
}

function reportLayout(element, height) {
  fireEvent(element, 'layout', {
    nativeEvent: { layout: { x: 0, y: 0, width: 390, height } },
    persist: () => undefined,
  });
}

/** Jest has no layout engine. A list renders rows once it is measured, and accepts touches once they are. */
export async function pressListRow(text) {
  await waitFor(() => {
    for (const scrollView of screen.UNSAFE_queryAllByType('RCTScrollView')) reportLayout(scrollView, 844);
    const row = screen.getByText(text);
    reportLayout(row, 80);
    for (let ancestor = row; ancestor; ancestor = ancestor.parent)
      expect(ancestor.props.pointerEvents).not.toBe('none');
  });
  fireEvent.press(screen.getByText(text));
}

export function leaveAndReturn(device) {
  act(() => device.setForeground(false));
  act(() => device.setForeground(true));
}
