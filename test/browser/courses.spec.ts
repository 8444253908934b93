import { seedCourses } from '../../dev/server/seed/demoCourses';
import { button, expect, expectAccessible, goOffline, mainAction, shown, test } from '../support/browser';
import { aClub, geoJson, importFiles } from '../support/courseFiles';
import { at } from '../support/ground';
import { WITH_GPS, standAt, yardage } from '../support/walking';

const field = (page, name) => page.getByLabel(name, { exact: true }).filter({ visible: true });

test('with location denied, courses are found by text alone', async ({ page, server, openAs }) => {
  await seedCourses(server.db);
  await openAs(await server.addGolfer(), '/play');

  await button(page, 'Near me').click();
  await expect(shown(page, /You can still search by name or town/)).toBeVisible();
  await field(page, 'Course or town').fill('old qaurry');
  await expect(button(page, /Heron Point/)).toBeHidden();
  await expectAccessible(page);
  await button(page, /Old Quarry Links/).click();

  await expect(mainAction(page)).toHaveText('Tee off');
});

test.describe('with GPS', () => {
  test.use(WITH_GPS);

  test('a course is found nearby, downloaded, read with no signal and removed', async ({ page, server, openAs }) => {
    const { heronPoint } = await seedCourses(server.db);
    await standAt(page, heronPoint.course);
    await openAs(await server.addGolfer({ gender: 'female' }), '/find-course');

    await button(page, 'Near me').click();
    await expect(button(page, /\d mi/).first()).toContainText(/Heron Point.*0\.0 mi.*GPS.*Ratings/);
    await expect(shown(page, /OpenStreetMap contributors/)).toBeVisible();
    await expectAccessible(page);
    await button(page, /Heron Point/).click();

    await expect(page.getByRole('radio', { checked: true })).toContainText(/Red \(women\).*71\.2 \/ 123/);
    await page.getByRole('radio', { name: /Blue/ }).click();
    await expect(page.getByRole('row').nth(1).getByRole('cell')).toHaveText(['1', '4', '7', '396']);
    await expectAccessible(page);
    await button(page, 'Download for offline').click();
    await expect(button(page, 'Downloaded')).toBeVisible();

    await goOffline(page);
    await page.goto('/find-course');
    await field(page, 'Course or town').fill('alder falls');
    await expect(shown(page, /only downloaded courses show/)).toBeVisible();
    await expect(button(page, /Lark Meadow/)).toBeHidden();
    await button(page, /Heron Point/).click();
    await button(page, 'Downloaded').click();

    await page.context().setOffline(false);
    await button(page, 'Refresh Heron Point').click();
    await expect(shown(page, 'Heron Point is up to date.')).toBeVisible();
    await button(page, 'Remove Heron Point').click();
    await button(page, 'Remove').click();
    await expect(shown(page, 'No courses downloaded')).toBeVisible();
    await page.reload();
    await expect(shown(page, 'No courses downloaded')).toBeVisible();
    await expectAccessible(page);
  });

  test('with no signal, a golfer adds a course, types its card, maps a green and gets a yardage', async ({
    page,
    server,
    openAs,
  }) => {
    const golfer = await server.addGolfer();
    await openAs(golfer, '/find-course');
    await goOffline(page);

    await field(page, 'Course or town').fill('Windy Hollow');
    await button(page, 'Add a course').click();
    await page.getByRole('radio', { name: '9', exact: true }).click();
    await button(page, 'Add course').click();
    await button(page, 'Type in the card').click();

    await field(page, 'Tee name').fill('Yellow');
    await field(page, 'Rating').fill('35,2');
    await field(page, 'Hole 1 par').click();
    await page.keyboard.type('443544354');
    await field(page, 'Hole 1 stroke index').click();
    await page.keyboard.type('7315117');
    await mainAction(page).click();
    await expect(shown(page, 'A rating needs its slope.')).toBeVisible();
    await expect(shown(page, 'Hole 5: stroke index 7 is already on hole 1.')).toBeVisible();
    await button(page, 'Back').click();
    await button(page, 'Keep editing').click();
    await field(page, 'Slope').fill('118');
    await field(page, 'Hole 5 stroke index').fill('1');
    await expectAccessible(page);
    await mainAction(page).click();
    await expect(page.getByRole('radio', { checked: true })).toContainText(/Yellow \(men\).*Par 36.*35\.2 \/ 118/);

    await standAt(page, at(0, 0));
    await mainAction(page).filter({ hasText: 'Start round' }).click();
    await mainAction(page).filter({ hasText: 'Tee off' }).click();
    await button(page, 'Map this green').click();
    await button(page, 'Mark middle').click();
    await button(page, 'Save green').click();
    await expect(shown(page, 'Green 1 mapped.')).toBeVisible();
    await standAt(page, at(0, -137.16));
    await page.reload();
    await expect(yardage(page, 'centre')).toHaveText('150');

    await page.context().setOffline(false);
    await expect.poll(async () => (await golfer.api('GET /rounds')).rounds).toHaveLength(1);
    const [{ id }] = (await golfer.api('GET /courses', { query: { q: 'windy hollow' } })).courses;
    const getCourse = () => golfer.api('GET /courses/:id', { params: { id } });
    // The green, which sets the course's position, is queued after the round.
    await expect.poll(getCourse).toMatchObject({ course: { ...at(0, 0), holes: 9, confirmed: false } });
    const { tees, holes } = await getCourse();
    expect(tees).toMatchObject([{ name: 'Yellow', rating: 35.2, slope: 118, par: 36 }]);
    expect(holes.map(({ strokeIndex }) => strokeIndex)).toEqual([7, 3, 15, 11, 1, null, null, null, null]);
    expect(holes[0].greenCentre).toEqual(at(0, 0));
  });

  test('unnumbered holes are numbered by tapping, and a stranger can pick those numbers', async ({
    page,
    server,
    openAs,
    openPhone,
  }) => {
    const club = aClub('Nameless Nine', Array(9).fill({}), { lat: 48, lng: 11 });
    const [{ course }] = (await importFiles(server.db, { 'club.geojson': geoJson(club) })).courses;
    const lengths = (phone) => phone.getByRole('row').filter({ hasText: /^[12]/ });
    await openAs(await server.addGolfer({ units: 'metres' }), `/course/${course.id}`);

    await button(page, 'Number the holes').click();
    await button(page, 'Unnumbered hole, 304 metres').click();
    await button(page, 'Unnumbered hole, 301 metres').click();
    await button(page, 'Hole 1, 304 metres').click();
    await button(page, 'Unnumbered hole, 307 metres').click();
    await expect(shown(page, 'Tap hole 3')).toBeVisible();
    await expectAccessible(page);
    await mainAction(page).click();
    await expect(lengths(page)).toHaveText(['1––307', '2––301']);

    const stranger = await openPhone(await server.addGolfer({ units: 'metres' }), `/course/${course.id}`);
    await button(stranger, 'Use their entry').click();
    await expect(lengths(stranger)).toHaveText(['1––307', '2––301']);
  });
});
