import {act, fireEvent, screen} from '@testing-library/react-native';

import type {FakeServices} from './fakes/createFakeServices';

/** Advances the fake clock and flushes pending promises and renders. */
export async function advanceTime(durationMs: number) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

export async function pressControl(role: string, name: string | RegExp) {
  fireEvent.press(await screen.findByRole(role, {name}));
  await advanceTime(0);
}

export function pressButton(name: string | RegExp) {
  return pressControl('button', name);
}

export async function enterText(label: string | RegExp, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await advanceTime(0);
}

/** Emits one camera capture whose recognized text is `text`, `delayMs` from now. */
export async function captureText(
  services: FakeServices,
  text: string,
  delayMs = 500,
) {
  await advanceTime(delayMs);
  services.textRecognizer.recognizeText.mockResolvedValue(text);
  await act(async () => services.camera.emitCapture());
  await advanceTime(0);
}
