/** What a person does to the phone. Each action resolves once the app is idle. */
import { fireEvent, screen, within } from '@testing-library/react-native';
import { DeviceEventEmitter, Modal, Platform, RefreshControl } from 'react-native';

import { appStateListeners, device, server } from './fakes';
import { runAction, waitUntilIdle } from './renderApp';

type Name = string | RegExp;

export function getButton(name: Name) {
  return screen.getByRole('button', { name });
}

export function queryButton(name: Name) {
  return screen.queryByRole('button', { name });
}

export function getHeading(name: Name) {
  return screen.getByRole('heading', { name });
}

/** Returns the `answer` option of the radio group named `day` on Respond. */
export function getAnswerRadio(day: string, answer: 'Yes' | 'Maybe' | 'No') {
  return within(screen.getByLabelText(day)).getByRole('radio', { name: answer });
}

export async function pressControl(role: string, name: Name) {
  fireEvent.press(screen.getByRole(role, { name }));
  await waitUntilIdle();
}

/** Presses each button in turn. */
export async function pressButton(...names: Name[]) {
  for (const name of names) {
    await pressControl('button', name);
  }
}

export async function pressAnswer(...args: Parameters<typeof getAnswerRadio>) {
  fireEvent.press(getAnswerRadio(...args));
  await waitUntilIdle();
}

export async function enterText(label: string, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await waitUntilIdle();
}

export async function pickTime(buttonName: Name, time: string) {
  await pressButton(buttonName);
  await enterText('Time picker', time);
  if (device.timePicker.presentation === 'inline') {
    await pressButton('Done');
  }
}

/** Presses Android's Back. iOS has none, so there it presses the button `iosButtonName`. */
export async function pressBack(iosButtonName: Name = /^(Back|Close)$/) {
  if (Platform.OS === 'ios') {
    return pressButton(iosButtonName);
  }
  // Android sends Back to a visible modal, and only otherwise to BackHandler.
  const modal = screen.UNSAFE_queryAllByType(Modal).find(({ props }) => props.visible);
  await runAction(() =>
    modal ? modal.props.onRequestClose() : DeviceEventEmitter.emit('hardwareBackPress'),
  );
}

/** Pulls the list of the top screen. */
export async function pullToRefresh() {
  fireEvent(screen.UNSAFE_getAllByType(RefreshControl).at(-1)!, 'refresh');
  await waitUntilIdle();
}

export function returnToForeground() {
  return runAction(() => appStateListeners.forEach((listener) => listener('active')));
}

export function setAirplaneMode(isOn: boolean) {
  server.isReachable = !isOn;
  return runAction(() => device.network.setIsConnected(!isOn));
}

export function advanceClock(durationMs: number) {
  return runAction(() => jest.advanceTimersByTimeAsync(durationMs));
}

export async function forgetDevice() {
  await pressControl('tab', 'Settings');
  await pressButton('Forget this device', 'Forget this device');
}
