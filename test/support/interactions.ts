import { fireEvent, fireEventAsync, screen } from '@testing-library/react-native';

/** Waits for the control with this role and name, then presses it. */
export async function pressControl(name: string | RegExp, role = 'button'): Promise<void> {
  await fireEventAsync.press(await screen.findByRole(role, { name, disabled: false }));
}

/** Types each value into the field whose label is its key. */
export async function fillFields(values: Record<string, string>): Promise<void> {
  for (const [label, value] of Object.entries(values)) {
    fireEvent.changeText(await screen.findByLabelText(label), value);
  }
}
