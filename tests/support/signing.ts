import { press } from './gestures';

export async function drawSignature(page) {
  const { x, y, width, height } = await page
    .getByRole('img', { name: /Signature field|Unterschriftsfeld/ })
    .boundingBox();
  const move = (step) =>
    page.mouse.move(
      x + width * (0.15 + step / 45 + 0.06 * Math.cos(step)),
      y + height * (0.55 - (0.3 - step / 150) * Math.sin(step)),
    );
  await move(0);
  await page.mouse.down();
  for (let step = 1; step <= 28; step++) await move(step);
  await page.mouse.up();
}

export async function giveName(page, name) {
  await page.getByRole('textbox', { name: 'Your name' }).fill(name);
  await press(page, 'Continue to signature');
}

/** Takes an open pad to its end. */
export async function signOnPad(page, name, signLabel = 'Sign') {
  await giveName(page, name);
  await drawSignature(page);
  await press(page, signLabel);
}
