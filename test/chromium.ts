import which from 'which';

export const chromiumLaunchOptions = {
  executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium'),
  // As on iOS, the audio context runs before the first touch.
  args: ['--autoplay-policy=no-user-gesture-required'],
};
