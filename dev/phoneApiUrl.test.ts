import { getPhoneApiUrl } from './phoneApiUrl';

it.each([
  ['http://localhost:3000', 'http://192.168.1.5:3000'],
  ['https://api.sixteens.test', 'https://api.sixteens.test'],
  [undefined, undefined],
])('maps %s to %s', (apiUrl, expectedUrl) => {
  expect(getPhoneApiUrl(apiUrl, '192.168.1.5:8081')).toBe(expectedUrl);
});
