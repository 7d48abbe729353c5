import { PHONE } from './browser';

/** Chromium's own fake microphone, which beeps. */
export const PHONE_WITH_MICROPHONE = {
  ...PHONE,
  permissions: ['microphone'],
  args: ['--use-fake-device-for-media-stream'],
};

/** Waits until the running recording is at least that long. `seconds` is from 1 to 9. */
export const recordedFor = (page, seconds) =>
  page
    .getByRole('dialog')
    .getByText(new RegExp(`^0:(0[${seconds}-9]|[1-5]\\d)$`))
    .waitFor();
