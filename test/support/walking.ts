// Moves the browser's emulated GPS and works the hole map, for browser tests.

export const WITH_GPS = { permissions: ['geolocation'] };

export const standAt = (page, { lat, lng }, accuracy = 4) =>
  page.context().setGeolocation({ latitude: lat, longitude: lng, accuracy });

/** `front`, `centre` or `back`. */
export const yardage = (page, part) => page.getByTestId(`green-${part}`);

export const holeHeading = (page, row) => page.getByRole('heading', { name: `Hole ${row}`, exact: true });

/** A figure or a draggable mark, by what a screen reader calls it. */
export const onMap = (page, name) => page.getByRole('img', { name, exact: typeof name === 'string' });

export async function middleOf(locator) {
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

export async function drag(page, from, by) {
  await page.mouse.move(from.x, from.y);
  await page.mouse.down();
  await page.mouse.move(from.x + by.x, from.y + by.y, { steps: 6 });
  await page.mouse.up();
}
