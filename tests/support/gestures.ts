// What a person does in Chromium. `within` is a page or a part of one.
export const field = (within, label) => within.getByLabel(label, { exact: true });
export const box = (within, name) => within.getByRole('textbox', { name, exact: true });
export const press = (within, name, role = 'button') => within.getByRole(role, { name, exact: true }).click();
export const see = (within, text) => within.getByText(text).first().waitFor();

export async function fill(within, values) {
  for (const [label, value] of Object.entries(values)) await field(within, label).fill(value);
}

/** Like `fill`, where something other than a text box has the same label. */
export async function fillBoxes(within, values) {
  for (const [name, value] of Object.entries(values)) await box(within, name).fill(value);
}

export async function submit(page, values) {
  await fill(page, values);
  await page.keyboard.press('Enter');
}

export async function choose(page, menu, item) {
  await press(page, menu);
  await press(page, item, 'menuitem');
}

export async function select(page, label, option) {
  await page.getByRole('combobox', { name: label }).click();
  await page.getByRole('option', { name: option }).click();
}
