export const auth = {
  signOut: 'サインアウト',
  welcome: {
    tagline: '指先ひとつで、訪問看護の記録を。',
    privacyNote:
      '利用者の情報は所属ステーションの職員だけが見られます。端末に残る情報は、サインアウトすると消去されます。',
    expired:
      'もう一度サインインしてください。未送信の記録や下書きがあれば、同じアカウントで再開できます。',
    signIn: 'サインイン',
    createAccount: 'アカウントを作成',
    registerAgency: '管理者の方：ステーションを登録',
  },
  field: {
    email: 'メールアドレス',
    emailPlaceholder: '例：sato@example.jp',
    invalidEmail: 'sato@example.jp の形式で入力してください',
    password: 'パスワード',
    newPassword: '新しいパスワード',
    passwordHint: '{{minLength}}文字以上で、ほかで使っていないもの',
    passwordTooLong:
      'パスワードが長すぎます。半角は{{halfWidthLimit}}文字、全角は{{fullWidthLimit}}文字までです',
    showPassword: 'パスワードを表示',
    hidePassword: 'パスワードを隠す',
    displayName: '氏名',
    displayNamePlaceholder: '例：佐藤 美咲',
    agencyName: 'ステーション名',
    agencyNamePlaceholder: '例：さくら訪問看護',
  },
  sendCode: '確認コードを受け取る',
  signIn: {
    title: 'サインイン',
    introduction:
      '利用者の情報を守るため、パスワードと、メールで届く確認コードで本人確認をします。',
    forgotPassword: 'パスワードを忘れた方',
  },
  signUp: {
    accountTitle: 'アカウントを作成',
    accountIntroduction:
      '招待メールが届いたアドレスで登録してください。招待コードは、このあと入力します。',
    agencyTitle: 'ステーションを登録',
    agencyIntroduction:
      '登録した方が最初の管理者になります。ほかの職員は、登録のあとで招待できます。',
    agencyNotAllowed:
      'このメールアドレスではステーションを登録できません。サーバーの運用担当者にご確認ください。',
  },
  passwordReset: {
    title: 'パスワードの再設定',
    introduction:
      'メールで届く確認コードを入力すると、パスワードが変わり、すべての端末で再度サインインが必要になります。',
    done: 'パスワードを変更しました。サインインしてください',
  },
  verification: {
    title: '確認コードの入力',
    heading: 'メールをご確認ください',
    instruction: '{{length}}桁の確認コードを送りました',
    code: '確認コード',
    incomplete: '{{length}}桁の数字を入力してください',
    submit: '確認する',
    resend: 'コードを再送する',
    resent: '新しいコードを送りました',
    help: '届かないときは、迷惑メールとアドレスをご確認ください。時間がたったときや何度も間違えたときは、再送してください。',
  },
  unknownAccount: {
    title: '事業所に追加を\n依頼してください',
    message:
      'このアカウントは、まだどのステーションにも所属していません。管理者が招待すると、メールで招待コードが届きます。',
    code: '招待コード',
    codeHint:
      '招待メールと同じアドレスのアカウントで使えます。期限が切れたときや何度も間違えたときは、管理者に再送を依頼してください。',
    codeLength: '英数字{{length}}文字のコードを入力してください',
    submit: '参加する',
  },
  deactivated: {
    title: 'アカウントは停止中です',
    message:
      'このアカウントでは利用者の情報を開けません。心当たりがないときは、管理者にご連絡ください。',
    unsentWork:
      '未送信の記録や下書きが{{value}}件あります。サインアウトするまで、この端末に残ります。',
    signInAgain: '消去せずにサインイン画面へ',
    confirmTitle: '未送信の内容を消去しますか？',
    confirmMessage:
      '消去した内容は元に戻せません。残しておけば、管理者がアカウントを再開したあとのサインインで送信されます。',
    confirm: '消去してサインアウト',
  },
  startupFailure: { title: '起動できませんでした' },
  lock: {
    title: 'ロックされています',
    message:
      '{{minutes}}分以上アプリを離れると、利用者の情報を守るためにロックします。入力中の内容は残っています。',
    prompt: 'ゆびさきのロックを解除',
    unlock: 'ロックを解除',
    signIn: 'サインインし直す',
    unavailable:
      'この端末の画面ロックでは解除できないため、サインインし直してください。先に端末のパスコードを設定しておくと、次からは電波がなくても解除できます。',
    offline:
      'サインインには通信が必要です。電波の届く場所でお試しください。未送信の記録と下書きは、この端末に残っています。',
  },
  crash: {
    title: '問題が起きました',
    message: '下書きと送信待ちの記録は、この端末に残っています。',
    restart: 'アプリを再起動',
  },
};
