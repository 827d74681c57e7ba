export const report = {
  title: 'このラベルを報告',
  message: '下の画像と文字を匿名で送ります。読み取りの改善にだけ使い、90日以内に削除します。',
  text: 'いっしょに送る文字',
  privacyHint: '名前や住所が写っていないかご確認ください。',
  send: '匿名で送信',
  sendAgain: 'もう一度送信',
  sent: '報告を送りました',
  failed: '送信できませんでした',
  draftKept: '内容はそのまま残っています。',
  unsent: {
    title: '報告を送らずに調べますか？',
    message: 'まだ送っていない報告の文字は消えます。',
    confirm: '送らずに調べる',
  },
};
