export const sync = {
  badge: {
    saved: '保存済み',
    waiting: '{{value}}件 送信待ち',
    offline: 'オフライン',
  },
  outbox: {
    title: '送信待ち',
    emptyTitle: '送信待ちはありません',
    emptyOnline: '提出した記録はすべて届いています',
    emptyOffline: 'オフラインでも記録できます',
    entry: '{{patientName}}さんの{{content}}',
    visit: '予定',
    record: '記録',
    photo: '写真1枚',
    photos: '写真{{value}}枚',
    waiting: '待機中',
    needsAttention: '要確認',
    sending: '送信しています',
    retryInSeconds: '{{value}}秒後に再送',
    retryInMinutes: '{{value}}分後に再送',
    retryNow: 'いますぐ再送',
  },
  failure: {
    unreachable: '通信できません',
    server: 'サーバーが応答しません',
    conflict: 'ほかの端末で更新されました',
    device: '端末のデータを読み込めません',
    upload: '写真を送信できませんでした',
  },
  attention: {
    kept: '入力した内容は、この端末に残っています。',
    visitRequired:
      'この予定には記録があります。予定を直すと、記録も続けて送信されます。',
    openRecord: '記録を開いて確認',
    openVisit: '予定を開いて確認',
    retryPhoto: 'もう一度送信',
    discard: '送信せずに破棄',
    discardTitle: '送信せずに破棄しますか？',
    discardRecord:
      'この端末で入力した記録の内容を削除します。元には戻せません。',
    discardVisit:
      'この端末で入力した予定の内容を削除します。元には戻せません。',
    discardPhoto:
      '送信できなかった写真、または写真の変更を削除します。元には戻せません。',
    discardConfirm: '破棄する',
  },
  unreadable: {
    message:
      'この端末にある下書きや送信待ちに、読み込めないものがあります。消去すると起動できます。',
    erase: '読み込めない内容を消去',
    confirmTitle: '読み込めない内容を消去しますか？',
    confirmMessage:
      '次の内容を消去します。元には戻せないため、入力し直してください。読み込める内容と、ほかの職員のデータは残ります。',
    confirm: '消去して起動',
  },
  signOut: {
    title: 'サインアウトしますか？',
    message: 'この端末にある利用者の情報を消去します。',
    unsentMessage:
      'まだ送信されていない内容があります。サインアウトすると消去され、元には戻せません。',
    waiting: '送信待ち {{value}}件',
    drafts: '下書き {{value}}件',
    confirm: 'サインアウト',
    confirmErase: '消去してサインアウト',
  },
};
