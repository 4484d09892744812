import { Keyboard } from 'react-native';
import { create } from 'zustand';

// iOS lays out for the keyboard at the "will" events. Android emits only the "did" events.
const SHOW_EVENTS = ['keyboardWillShow', 'keyboardDidShow'] as const;
const HIDE_EVENTS = ['keyboardWillHide', 'keyboardDidHide'] as const;

const useKeyboardStore = create<boolean>(() => Keyboard.isVisible());

for (const event of SHOW_EVENTS) Keyboard.addListener(event, () => useKeyboardStore.setState(true));
for (const event of HIDE_EVENTS)
  Keyboard.addListener(event, () => useKeyboardStore.setState(false));

export function useIsKeyboardOpen(): boolean {
  return useKeyboardStore();
}
