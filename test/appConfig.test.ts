import { execSync } from 'node:child_process';

import { expect, test } from 'vitest';

const config = JSON.parse(
  execSync('npx expo config --type introspect --json', {
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  }),
);
const { infoPlist, privacyManifests } = config.ios;

test('the resolved Info.plist allows only both landscape orientations on iPhone and iPad', () => {
  const expectedOrientations = [
    'UIInterfaceOrientationLandscapeLeft',
    'UIInterfaceOrientationLandscapeRight',
  ];
  expect(infoPlist.UISupportedInterfaceOrientations).toEqual(expectedOrientations);
  expect(infoPlist['UISupportedInterfaceOrientations~ipad']).toEqual(expectedOrientations);
  expect(infoPlist).toMatchObject({ UIRequiresFullScreen: true, UIStatusBarHidden: true });
});

test('the resolved Info.plist has no background audio', () => {
  expect(infoPlist.UIBackgroundModes).toBeUndefined();
});

test('the resolved Info.plist adopts scenes and includes sessions in device backups', () => {
  expect(infoPlist).toHaveProperty('UIApplicationSceneManifest');
  expect(infoPlist.RCTAsyncStorageExcludeFromBackup).toBe(false);
});

test('the privacy manifest declares no tracking and no collected data', () => {
  expect(privacyManifests).toMatchObject({
    NSPrivacyTracking: false,
    NSPrivacyCollectedDataTypes: [],
  });
});
