export const aiRead = {
  open: 'AIで読み取る',
  title: 'この画像をAIに送りますか？',
  message: 'クラウドのAI（{{providerName}}）が文字を書き起こします。',
  onlyCrop: { title: '送るのは、この切り抜きだけ', detail: '家族の情報や履歴は送りません' },
  notStored: {
    title: 'アプリのサーバーには残しません',
    detail: 'AIの提供元は一定期間保管することがあります',
  },
  send: '送信して読み取る',
  failedTitle: '読み取れませんでした。もう一度お試しください',
  failureDetails: {
    offline: '何も送っていません。文字は修正できます。',
    unreachable: 'サーバーにつながりませんでした。文字は修正できます。',
    failed: '文字はそのままです。修正もできます。',
  },
};
