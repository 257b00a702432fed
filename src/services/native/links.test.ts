import { Platform, Share } from 'react-native';
import { links } from './links';

const URL = 'https://fairplate.example/places/1';

test.each([
  ['ios', { message: 'Doña Luz', url: URL }],
  ['android', { message: `Doña Luz\n${URL}` }],
] as const)('shares a link in the form that %s reads', async (os, expected) => {
  jest.replaceProperty(Platform, 'OS', os);
  const share = jest
    .spyOn(Share, 'share')
    .mockResolvedValue({ action: 'sharedAction' });

  await links.shareUrl(URL, 'Doña Luz');

  expect(share).toHaveBeenLastCalledWith(expected);
});
