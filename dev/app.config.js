const { name, slug, scheme, version } = require('../app.json').expo;

module.exports = {
  name,
  slug,
  scheme,
  version,
  web: { lang: 'ja' },
  extra: {
    serverPort: process.env.UVICORN_PORT || '8000',
    analyticsLogsUrl: process.env.ANALYTICS_LOGS_URL || undefined,
    hasTrackingPrompt: process.env.TRACKING_PROMPT !== 'off',
  },
};
