import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import { sharing } from './sharing';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

it('opens the share sheet with the message', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });

  await sharing.shareMessage('Which dates work for you?');

  expect(share).toHaveBeenCalledWith({ message: 'Which dates work for you?' });
});

it('shares a calendar file by its file URI and type', async () => {
  await sharing.shareCalendarFile('dinner.ics', 'BEGIN:VCALENDAR');

  expect(shareAsync).toHaveBeenLastCalledWith(expect.stringMatching(/^file:\/\/.*\/dinner\.ics$/), {
    mimeType: 'text/calendar',
    UTI: 'com.apple.ical.ics',
  });
});

it('replaces the content of a file that was shared before', async () => {
  await sharing.shareCalendarFile('dinner.ics', 'SEQUENCE:1');

  await sharing.shareCalendarFile('dinner.ics', 'SEQUENCE:2');

  const [uri] = (shareAsync as jest.Mock).mock.lastCall;
  expect(await new File(uri).text()).toBe('SEQUENCE:2');
});
