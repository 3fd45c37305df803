export const home = {
  tiles: {
    todayVisits: '本日の訪問',
    visits: '訪問',
    recorded: '記録済み',
    drafts: '下書き',
  },
  empty: {
    today: '本日の訪問はありません',
    otherDate: 'この日の訪問はありません',
    message: '急な訪問も、ここから追加して記録できます。',
    offlineMessage: '追加した予定は、電波が戻ると\n自動で送信されます。',
  },
  nextVisit: '次の訪問',
  awaitingRecord: '記録待ち',
  startRecord: '記録をはじめる',
  continueRecord: '記録をつづける',
  backToToday: '今日に戻る',
  overdue: '{{date}}に未記録の訪問が{{visitCount}}件あります',
  otherDrafts: 'ほかの下書き',
  state: { needsAttention: '要確認', waiting: '送信待ち', draft: '下書き' },
  setup: {
    title: 'はじめの準備',
    progress: '{{doneCount}} / {{stepCount}} 完了',
    done: '完了',
    agencyFlags: {
      title: '届出を登録する（任意）',
      hint: '届出済みの加算が算定の候補に出ます',
      selected: '{{flagCount}}件を登録済み',
    },
    staff: { title: '職員を招待する', hint: 'メールで招待コードが届きます' },
    patients: {
      title: '利用者を登録する',
      hint: '必須の4項目だけで登録できます',
    },
    templates: {
      title: '定型文を用意する',
      hint: '基本のセットをすぐに追加できます',
    },
    visit: {
      title: '最初の訪問を入れる',
      hint: '担当者のホームに表示されます',
    },
  },
};
