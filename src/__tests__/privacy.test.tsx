import { act, screen } from '@testing-library/react-native';
import axios from 'axios';

import { createHttpLabelApi } from '@/api/httpLabelApi';
import { createOtlpAnalyticsSink } from '@/services/analytics/otlpAnalyticsSink';
import { advanceTime } from '@dev/testing/deviceState';
import { renderApp } from '@dev/testing/renderApp';
import { scanLabel } from '@dev/testing/scanActions';
import { enterText, openTab, pressButton, pressControl } from '@dev/testing/userActions';

// ASCII, so that a marker is found whatever encoding a request uses.
const MARKER_PATTERN = /marker/i;
const LABEL_TEXT = '原材料名 小麦粉、砂糖、LabelMarker／乳化剤';
const CHILD_NAME = 'ChildMarker';
const ANALYTICS_SWITCH = /匿名の利用状況を送る/;

/** Longer than the analytics sink holds an event in its queue. */
const FLUSH_DELAY_MS = 60_000;

const defaultErrorHandler = jest.fn();
let requests: string[];

beforeEach(() => {
  requests = [];
  async function recordRequest(...parts) {
    requests.push(JSON.stringify(parts));
    return { status: 200 };
  }
  axios.defaults.adapter = ({ url, params, headers, data }) =>
    recordRequest(url, params, headers, data);
  globalThis.fetch = recordRequest;
  ErrorUtils.setGlobalHandler(defaultErrorHandler);
});

/** Uses the release's HTTP clients, so that every request reaches the recorder. */
function renderConnectedApp(settings = {}) {
  const services = {
    labelApi: createHttpLabelApi('https://api.example'),
    analyticsSink: createOtlpAnalyticsSink('https://collector.example/v1/logs'),
  };
  return renderApp({ services, settings });
}

async function throwUncaughtError() {
  await act(async () =>
    ErrorUtils.getGlobalHandler()(new RangeError(`${CHILD_NAME} ${LABEL_TEXT}`), true),
  );
}

/** Opening a scan makes its thumbnail ask the image store for a URI while it renders. */
async function throwRenderingError(services) {
  jest.spyOn(console, 'error').mockImplementation();
  services.imageStore.getImageUri = () => {
    throw new URIError(`${CHILD_NAME} ${LABEL_TEXT}`);
  };
  await pressButton(/名前のないラベル/);
  await screen.findByText('画面を表示できませんでした');
}

async function runWholeJourney({ turnsAnalyticsOff }) {
  const services = await renderConnectedApp({ hasCompletedOnboarding: false });
  await pressButton('確認してつぎへ');
  await enterText('なまえ', CHILD_NAME);
  await pressButton('登録してつぎへ');
  if (turnsAnalyticsOff) {
    await pressControl('switch', ANALYTICS_SWITCH);
  }
  await pressButton('つづける');
  await scanLabel(services, LABEL_TEXT);
  await pressButton('つづけてスキャン');
  await openTab('履歴');
  await enterText('商品名・原材料・添加物で検索', 'LabelMarker');
  await advanceTime(FLUSH_DELAY_MS);
  await throwUncaughtError();
  await throwRenderingError(services);
  await advanceTime(FLUSH_DELAY_MS);
}

describe('over onboarding, a scan, a search and two crashes', () => {
  it('sends the events and the classes of the errors', async () => {
    await runWholeJourney({ turnsAnalyticsOff: false });

    expect(requests.join().match(/\w+/g)).toEqual(
      expect.arrayContaining([
        'onboardingCompleted',
        'scanAnalyzed',
        'historySearched',
        'RangeError',
        'URIError',
      ]),
    );
  });

  it("sends neither the label's text nor the child's name", async () => {
    await runWholeJourney({ turnsAnalyticsOff: false });

    expect(requests.join()).not.toMatch(MARKER_PATTERN);
  });

  it('makes no request with analytics off', async () => {
    await runWholeJourney({ turnsAnalyticsOff: true });

    expect(requests).toEqual([]);
  });
});

describe('acceptance check 12', () => {
  it('sends no event for a scan with analytics off', async () => {
    const services = await renderConnectedApp({ analyticsEnabled: false });

    await scanLabel(services, LABEL_TEXT);
    await advanceTime(FLUSH_DELAY_MS);

    expect(requests).toEqual([]);
  });
});

it('sends nothing before onboarding has shown the switch', async () => {
  await renderConnectedApp({ hasCompletedOnboarding: false });

  await throwUncaughtError();
  await advanceTime(FLUSH_DELAY_MS);

  expect(requests).toEqual([]);
});

it('drops the queued events when the switch is turned off', async () => {
  const services = await renderConnectedApp();
  await scanLabel(services, LABEL_TEXT);
  await pressButton('つづけてスキャン');

  await pressButton('設定');
  await pressControl('switch', ANALYTICS_SWITCH);
  await advanceTime(FLUSH_DELAY_MS);

  expect(requests).toEqual([]);
});

it("passes an uncaught error on to React Native's handler", async () => {
  await renderConnectedApp();

  await throwUncaughtError();

  expect(defaultErrorHandler).toHaveBeenCalledWith(expect.any(RangeError), true);
});
