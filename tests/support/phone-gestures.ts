import { fireEvent, screen } from '@testing-library/react-native';

// What a person does on a phone. A link calls `preventDefault` on its event.
export const tap = (element) => fireEvent.press(element, { preventDefault() {} });

export const press = async (name, role = 'button') => tap(await screen.findByRole(role, { name, disabled: false }));

/** For a dialog's button that has a namesake on the screen beneath. */
export const pressTopmost = async (name) =>
  tap((await screen.findAllByRole('button', { name, disabled: false })).at(-1));

export async function fill(values, within = screen) {
  for (const [label, text] of Object.entries(values)) fireEvent.changeText(await within.findByLabelText(label), text);
}
