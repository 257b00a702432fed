import { parseBuildConfig } from './buildConfig';

test.each([
  ['https://api.example.test', 'https://api.example.test'],
  ['https://api.example.test/ ', 'https://api.example.test'],
  ['http://192.168.1.20:3000', 'http://192.168.1.20:3000'],
])('reads API_URL "%s" as %s', (value, expected) => {
  expect(parseBuildConfig({ API_URL: value }).apiUrl).toBe(expected);
});

test.each([undefined, '', 'api.example.test', 'https://api.example.test/v1'])(
  'rejects API_URL %j with a message that names its file',
  value => {
    expect(() => parseBuildConfig({ API_URL: value })).toThrow(
      /^API_URL must be .* Set it in \.env/,
    );
  },
);
