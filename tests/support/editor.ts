/** What a person does in the office's editor, and sees there. */
export function editorOn(page) {
  const { keyboard } = page;
  const row = (position) => page.getByRole('row', { name: `Item ${position}`, exact: true });
  const button = (name) => page.getByRole('button', { name, exact: true });

  return {
    row,
    button,
    cell: (position, label) => row(position).getByLabel(label, { exact: true }),
    totals: async () => (await page.getByRole('group', { name: 'Totals' }).innerText()).split('\n'),
    descriptions: () => page.getByLabel('Description').evaluateAll((boxes) => boxes.map(({ value }) => value)),

    async choose(menu, item) {
      await button(menu).click();
      await page.getByRole('menuitem', { name: item }).click();
    },

    /** From a list to the first cell of a new draft. */
    async start(kind, customerName) {
      await button(`New ${kind}`).first().click();
      await page.getByRole('combobox', { name: 'Customer' }).click();
      await page.getByRole('option', { name: customerName }).click();
      await button('Create draft').click();
      await row(1).waitFor();
    },

    /** From a line's description to its price, by keyboard. */
    async typeLine({ description, quantity, unit, price }) {
      await keyboard.type(description);
      await keyboard.press('Tab');
      await keyboard.type(quantity);
      await keyboard.press('Tab');
      if (unit) await keyboard.type(`${unit}\n`);
      await keyboard.press('Tab');
      await keyboard.type(price);
    },
  };
}
