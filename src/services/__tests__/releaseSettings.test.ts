import { parseReleaseSettings } from '../releaseSettings';

const REQUIRED_SETTINGS = {
  API_BASE_URL: 'https://api.example.com',
  AI_PROVIDER_NAME: 'Example AI',
};

it('fills in the default product ids', () => {
  expect(parseReleaseSettings(REQUIRED_SETTINGS)).toMatchObject({
    MONTHLY_PRODUCT_ID: 'premium_monthly',
    YEARLY_PRODUCT_ID: 'premium_yearly',
  });
});

it('names every missing setting', () => {
  expect(() => parseReleaseSettings({})).toThrow(
    'API_BASE_URL must be an https:// URL; AI_PROVIDER_NAME is required',
  );
});

it.each(['API_BASE_URL', 'ANALYTICS_LOGS_URL'])('refuses an http:// URL as %s', (name) => {
  expect(() =>
    parseReleaseSettings({ ...REQUIRED_SETTINGS, [name]: 'http://example.com' }),
  ).toThrow(`${name} must be an https:// URL`);
});
