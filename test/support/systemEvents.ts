import { act } from '@testing-library/react-native';
import { AccessibilityInfo, AppState, DeviceEventEmitter } from 'react-native';

/** React Native's Jest preset replaces `addEventListener` of `emitter` with a mock that only records its calls. */
async function emitEvent(emitter, eventName, value) {
  const subscriptions = emitter.addEventListener.mock.calls.filter(([name]) => name === eventName);
  await act(async () => subscriptions.forEach(([, listener]) => listener(value)));
}

export function changeAppState(status) {
  return emitEvent(AppState, 'change', status);
}

export function changeReduceMotion(isEnabled) {
  return emitEvent(AccessibilityInfo, 'reduceMotionChanged', isEnabled);
}

export async function pressAndroidBack() {
  await act(async () => DeviceEventEmitter.emit('hardwareBackPress'));
}
