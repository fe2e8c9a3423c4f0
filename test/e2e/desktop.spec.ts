import { buildRow, expect, test } from './support/fixtures';
import { buildSession } from './support/sessions';

test.use({ hasTouch: false, isMobile: false, viewport: { width: 1280, height: 720 } });

test.beforeEach(({ app }) => app.launchApp(buildSession({ loopBars: 8 })));

test('the mouse plays, slides, and releases outside the grid', async ({ app, page }) => {
  const [root, neighbour] = await app.getHexPoints(buildRow([0, 1]));
  await page.mouse.move(root.x, root.y);
  await page.mouse.down();
  expect(await app.hearPitches()).toEqual([48]);
  await page.mouse.move(neighbour.x, neighbour.y, { steps: 4 });
  expect(await app.hearPitches()).toEqual([52]);
  await page.mouse.move(neighbour.x, 2);
  await page.mouse.up();
  expect(await app.hearPitches()).toEqual([]);
});

test('a right click plays no stuck note and opens no context menu', async ({ app, page }) => {
  await page.evaluate(() =>
    window.addEventListener(
      'contextmenu',
      (event) => (window.isMenuPrevented = event.defaultPrevented),
    ),
  );
  await page.getByTestId('hex-grid').click({ button: 'right' });
  expect(await page.evaluate(() => window.isMenuPrevented)).toBe(true);
  expect(await app.hearPitches()).toEqual([]);
});

test('three letter rows play three hex rows', async ({ app, page }) => {
  const codes = ['KeyG', 'KeyH', 'KeyJ', 'KeyP', 'KeyC'];
  for (const code of codes) await page.keyboard.down(code);
  expect(await app.hearPitches()).toEqual([44, 48, 52, 55, 63]);
  await page.keyboard.press('ArrowRight');
  await expect(page.getByTestId('compass')).toHaveText('E3');
  for (const code of codes) await page.keyboard.up(code);
  expect(await app.hearPitches()).toEqual([]);
});

test('Space plays and stops and Enter records, also after a button was clicked', async ({
  app,
  page,
}) => {
  await page.getByTestId('sound-button').click();
  await page.keyboard.press('Space');
  await expect(page.getByTestId('play-button')).toHaveAccessibleName('Stop');
  await page.keyboard.press('Enter');
  await app.waitForRecordLabel('Stop recording');
  await page.keyboard.press('Space');
  await expect(page.getByTestId('play-button')).toHaveAccessibleName('Play');
  await expect(page.getByTestId('panel')).toBeVisible();
  await page.keyboard.press('Escape');
  await expect(page.getByTestId('panel')).toBeHidden();
});

test('a held key is released when browser history unmounts Play', async ({ app, page }) => {
  await page.getByTestId('sessions-button').click();
  await page.waitForURL('/sessions');
  await page.reload();
  await app.getPoint('sessions-back');
  await page.goBack();
  await app.getPoint('hex-grid');
  await page.keyboard.down('KeyG');
  expect(await app.hearPitches()).toEqual([48]);
  await page.goForward();
  await app.getPoint('sessions-back');
  expect(await app.hearPitches()).toEqual([]);
});

test('a focused control keeps Space, Enter and the arrows', async ({ page }) => {
  await page.getByTestId('metronome-toggle').press('Space');
  await expect(page.getByTestId('metronome-toggle')).toBeChecked();
  await page.getByTestId('layout-toggle').press('Enter');
  await expect(page.getByTestId('layout-toggle')).toHaveText('Tonnetz');
  await page.getByTestId('magnifier-slider').press('Enter');
  await page.getByTestId('magnifier-slider').press('ArrowRight');
  await expect(page.getByTestId('magnifier-slider')).toHaveAttribute('aria-valuetext', '68 points');
  await expect(page.getByTestId('compass')).toHaveText('C3');
  await expect(page.getByTestId('play-button')).toHaveAccessibleName('Play');
});

test('browser shortcuts and text fields play nothing', async ({ app, page }) => {
  await page.keyboard.down('Control');
  await page.keyboard.down('KeyG');
  expect(await app.hearPitches()).toEqual([]);
  await page.keyboard.up('KeyG');
  await page.keyboard.up('Control');
  for (const testId of ['sessions-button', 'session-menu', 'session-rename'])
    await page.getByTestId(testId).click();
  await page.getByTestId('dialog-input').clear();
  await page.keyboard.type('a g');
  await page.keyboard.down('h');
  expect(await app.hearPitches()).toEqual([]);
  await page.keyboard.press('Enter');
  await expect(page.getByTestId('session-name')).toHaveText('a gh');
});
