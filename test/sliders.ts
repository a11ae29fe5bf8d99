import {fireEventAsync, screen} from '@testing-library/react-native';

export function getSlider(name: string): ReturnType<typeof screen.getByRole> {
  return screen.getByRole('adjustable', {name});
}

/** Moves a SliderRow by one step, as a screen reader does. */
export async function adjustSlider(
  name: string,
  actionName: 'increment' | 'decrement',
): Promise<void> {
  await fireEventAsync(getSlider(name), 'accessibilityAction', {nativeEvent: {actionName}});
}
