import { normalizeServerAddress } from '../../src/api/serverAddress';

test.each([
  [' HTTPS://Plant.example:8443/shiftwire/ ', 'https://plant.example:8443/shiftwire'],
  ['https://plant.example/', 'https://plant.example'],
  ['https://plant.example:443', 'https://plant.example'],
  ['https://10.0.0.5/Shiftwire//?from=mail#top', 'https://10.0.0.5/Shiftwire'],
])('"%s" is normalized to %s', (input, address) => {
  expect(normalizeServerAddress(input)).toEqual({ address });
});

test.each([
  ['  ', 'empty'],
  ['http://plant.example', 'insecure'],
  ['plant.example', 'insecure'],
  ['https://', 'malformed'],
  ['https://plant example', 'malformed'],
  ['https://user:password@plant.example', 'malformed'],
])('"%s" is rejected as %s', (input, error) => {
  expect(normalizeServerAddress(input)).toEqual({ error });
});
