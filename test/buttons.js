import { screen } from '@testing-library/react-native';

export function getButton(name) {
  return screen.getByRole('button', { name });
}

export function findButton(name) {
  return screen.findByRole('button', { name });
}

/** Presses the buttons named `names`, in order. */
export async function pressButtons(user, ...names) {
  for (const name of names) {
    await user.press(await findButton(name));
  }
}
