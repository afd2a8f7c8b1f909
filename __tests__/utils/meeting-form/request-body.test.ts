import { buildCreateBody } from '@/utils/meeting-form/request-body';
import { createBlankValues } from '@/utils/meeting-form/values';

const blankValues = createBlankValues('organization', new Date(2027, 0, 11, 20));

it.each([
  ['meet.google.com/abc-defg-hij', 'https://meet.google.com/abc-defg-hij'],
  ['Join Zoom Meeting https://zoom.us/j/123?pwd=x ', 'https://zoom.us/j/123?pwd=x'],
])('sends the video link in %j', (videoLink, expectedLink) => {
  expect(buildCreateBody({ ...blankValues, videoLink }, 'id').videoLink).toBe(expectedLink);
});
