import { act, fireEvent, screen } from '@testing-library/react-native';

/** Waits for a control, presses it, and flushes the promises that the press starts. */
export async function pressControl(role: string, name: string | RegExp): Promise<void> {
  const control = await screen.findByRole(role, { name });
  await act(async () => fireEvent.press(control));
}

export function pressButton(name: string | RegExp): Promise<void> {
  return pressControl('button', name);
}
