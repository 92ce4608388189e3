import { AppState } from 'react-native';

export const appState = {
  /** Calls `onChange(isActive)`. An incoming call makes iOS `inactive` and Android `background`. */
  subscribe(onChange) {
    const subscription = AppState.addEventListener('change', (state) => onChange(state === 'active'));
    return () => subscription.remove();
  },
};
