import { clipboard } from './clipboard';

jest.mock('expo-clipboard', () => {
  let content = '';
  return {
    getStringAsync: async () => content,
    setStringAsync: async (text: string) => (content = text),
  };
});

it('reads the text that was written', async () => {
  await clipboard.writeText('https://supperday.example/e/abcde12345');

  expect(await clipboard.readText()).toBe('https://supperday.example/e/abcde12345');
});
