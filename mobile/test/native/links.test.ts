import { Linking, Share } from 'react-native';
import { phoneLinks } from '../../native/links';

const links = phoneLinks('https://chat.example.org');

test('the share sheet gets one text that ends in a web address', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  await links.share('Join:', '/area/u33d');
  expect(share.mock.calls).toEqual([[{ message: 'Join: https://chat.example.org/area/u33d' }]]);
});

test('the link that started the app is heard, and so are later ones', async () => {
  jest.spyOn(Linking, 'getInitialURL').mockResolvedValue('hereabouts://area/u33d');
  const listen = jest.spyOn(Linking, 'addEventListener');
  const heard: string[] = [];

  links.onOpen((url) => heard.push(url));
  await Linking.getInitialURL();
  listen.mock.lastCall[1]({ url: 'hereabouts://area/xn7' });

  expect(heard).toEqual(['hereabouts://area/u33d', 'hereabouts://area/xn7']);
});
