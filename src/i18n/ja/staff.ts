export const staff = {
  title: '職員',
  invite: '職員を招待',
  editTitle: '職員の編集',
  status: { active: '在籍', invited: '招待中', inactive: '停止中' },
  sectionTitle: '{{status}} {{value}}人',
  aloneMessage: '一緒に訪問する職員を招待しましょう。',
  emailHint: 'このアドレスに招待コードを送ります',
  role: '権限',
  roleHint: '管理者は、職員・利用者・定型文の管理と算定の確定ができます',
  profession: '職種',
  professionHint: '算定できる項目は職種で決まります',
  sendInvitation: '招待メールを送る',
  invitationSent: '招待メールを送りました',
  invitationPending:
    '本人がアカウントを作成し、招待コードを入力すると参加できます。',
  resendInvitation: '招待メールを再送する',
  inactiveNotice: '停止中のため、アプリを利用できません',
  deactivate: {
    action: '利用を停止する',
    title: '{{name}}さんの利用を停止しますか？',
    message:
      'すべての端末がサインアウトし、未送信の記録は送れなくなります。これまでの記録と予定は残ります。予定は、ほかの職員に引き継いでください。',
    confirm: '停止する',
    done: '利用を停止しました',
  },
  reactivate: {
    action: '利用を再開する',
    title: '{{name}}さんの利用を再開しますか？',
    message: 'ふたたびサインインして、利用者の情報を見られるようになります。',
    confirm: '再開する',
    done: '利用を再開しました',
  },
};
