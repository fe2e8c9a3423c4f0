import type { Page } from '@playwright/test';

import {
  CURRENT_ID_KEY,
  encodeSession,
  getSessionKey,
  SESSION_KEY_PREFIX,
} from '@/src/storage/storageFormat';

import type { Touchscreen } from './Touchscreen';

/** The finger that operates controls. Chords use the ids from 0. */
export const CONTROL_FINGER = 15;

/** Operates the app as a player does: by touching what is on screen. */
export class AppDriver {
  constructor(
    readonly page: Page,
    readonly touchscreen: Touchscreen,
  ) {}

  /** Stores `sessions` before the first page load. The first one is the open session. */
  async storeSessions(sessions, rawEntries = {}) {
    const entries = sessions.map((session) => [getSessionKey(session.id), encodeSession(session)]);
    await this.page.addInitScript(
      (values) => {
        if (sessionStorage.isSeeded) return;
        sessionStorage.isSeeded = true;
        Object.assign(localStorage, values);
      },
      { ...Object.fromEntries(entries), [CURRENT_ID_KEY]: sessions[0].id, ...rawEntries },
    );
  }

  /** Uses up the localStorage quota with the key "filler". */
  fillStorage() {
    return this.page.evaluate(() => {
      for (let length = 2 ** 23; length >= 1; length /= 2) {
        try {
          localStorage.setItem('filler', (localStorage.filler ?? '') + 'x'.repeat(length));
        } catch {
          // Over the quota: the next iteration tries half the length.
        }
      }
    });
  }

  readStoredSessions() {
    return this.page.evaluate(
      (prefix) =>
        Object.entries(localStorage).flatMap(([key, value]) =>
          key.startsWith(prefix) ? [JSON.parse(value)] : [],
        ),
      SESSION_KEY_PREFIX,
    );
  }

  /** `target` is a testID or a locator. */
  async getPoint(target, fractionX = 0.5) {
    const locator = typeof target === 'string' ? this.page.getByTestId(target) : target;
    await locator.waitFor();
    // Two frames, after which a control that has just mounted has received its layout event.
    await this.page.evaluate(
      () =>
        new Promise((resolve) =>
          requestAnimationFrame(() => requestAnimationFrame(() => setTimeout(resolve))),
        ),
    );
    const { x, y, width, height } = await locator.boundingBox();
    return { x: x + width * fractionX, y: y + height / 2 };
  }

  /** `hexes` are [q, r] pairs relative to the centre of the grid. */
  async getHexPoints(hexes, hexSizePt = 64) {
    const { x, y } = await this.getPoint('hex-grid');
    return hexes.map(([q, r]) => ({
      x: x + hexSizePt * (q + r / 2),
      y: y - (Math.sqrt(3) / 2) * hexSizePt * r,
    }));
  }

  async pressHexes(hexes, hexSizePt?) {
    for (const [id, point] of (await this.getHexPoints(hexes, hexSizePt)).entries()) {
      await this.touchscreen.pressFinger(id, point);
    }
  }

  async tapControls(...targets) {
    for (const target of targets)
      await this.touchscreen.tapFinger(CONTROL_FINGER, await this.getPoint(target));
  }

  async pressControl(target, fractionX?) {
    await this.touchscreen.pressFinger(CONTROL_FINGER, await this.getPoint(target, fractionX));
  }

  async dragControl(target, deltaX, deltaY = 0) {
    await this.pressControl(target);
    await this.touchscreen.dragFinger(CONTROL_FINGER, deltaX, deltaY);
    await this.touchscreen.liftFingers([CONTROL_FINGER]);
  }

  async runSessionCommand(sessionName, commandTestId) {
    const row = this.page
      .getByTestId('session-row')
      .filter({ has: this.page.getByText(sessionName, { exact: true }) });
    await this.tapControls(row.getByTestId('session-menu'), commandTestId);
  }

  /** The colour on screen above the label of each hex, as "#RRGGBB". */
  async readHexColors(hexes) {
    const points = await this.getHexPoints(hexes);
    const screenshot = await this.page.screenshot({ scale: 'css' });
    return this.page.evaluate(
      async ([base64, centers]) => {
        const image = await createImageBitmap(new Blob([Uint8Array.fromBase64(base64)]));
        const canvas = new OffscreenCanvas(image.width, image.height).getContext('2d', {
          willReadFrequently: true,
        });
        canvas.drawImage(image, 0, 0);
        return centers.map(
          ({ x, y }) =>
            `#${new Uint8Array(canvas.getImageData(x, y - 16, 1, 1).data.slice(0, 3)).toHex().toUpperCase()}`,
        );
      },
      [screenshot.toString('base64'), points],
    );
  }
}
