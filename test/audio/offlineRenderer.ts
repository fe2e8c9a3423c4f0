import { type Browser, chromium, type Page } from '@playwright/test';
import { afterAll, beforeAll } from 'vitest';

import { chromiumLaunchOptions } from '../chromium';
import { type RecordingContext, SAMPLE_RATE } from './RecordingContext';
import { Signal } from './Signal';

const BROWSER_TIMEOUT_MS = 60_000;

/** Runs in the page. Each command executes when rendering reaches the frame that it was sent at. */
async function replayCommands({ commandsJson, length, sampleRate }) {
  const context = new OfflineAudioContext({ length, sampleRate });
  const nodes = { destination: context.destination };
  const getTarget = (targetId) => {
    const [nodeId, paramName] = targetId.split('.');
    return paramName ? nodes[nodeId][paramName] : nodes[nodeId];
  };
  const runCommand = ({ targetId, method, args }) => {
    if (method === 'create') nodes[targetId] = context[`create${args[0]}`]();
    else if (method === 'connect') nodes[targetId].connect(getTarget(args[0]));
    else if (method !== 'set') getTarget(targetId)[method](...args);
    else if (args[0] === 'curve') nodes[targetId].curve = Float32Array.from(Object.values(args[1]));
    else nodes[targetId][args[0]] = args[1];
  };
  for (const [frame, commands] of Map.groupBy(
    JSON.parse(commandsJson),
    (command: any) => command.frame,
  )) {
    if (frame === 0) commands.forEach(runCommand);
    if (frame === 0 || frame >= length) continue;
    // The suspension time is rounded up to a render quantum.
    void context.suspend((frame - 1) / sampleRate).then(() => {
      commands.forEach(runCommand);
      return context.resume();
    });
  }
  const bytes = new Uint8Array((await context.startRendering()).getChannelData(0).buffer);
  return btoa(Array.from(bytes, (byte) => String.fromCharCode(byte)).join(''));
}

/** Opens Chromium for the test file, and returns a function that renders a recording in it. */
export function setUpOfflineRenderer() {
  let browser: Browser;
  let page: Page;
  beforeAll(async () => {
    browser = await chromium.launch(chromiumLaunchOptions);
    page = await browser.newPage();
  }, BROWSER_TIMEOUT_MS);
  afterAll(() => browser.close(), BROWSER_TIMEOUT_MS);

  return async ({ context }: { context: RecordingContext }, durationSeconds: number) => {
    const base64 = await page.evaluate(replayCommands, {
      commandsJson: JSON.stringify(context.commands),
      length: Math.round(durationSeconds * SAMPLE_RATE),
      sampleRate: SAMPLE_RATE,
    });
    return new Signal(new Float32Array(Uint8Array.from(Buffer.from(base64, 'base64')).buffer));
  };
}
