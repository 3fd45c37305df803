export const templates = {
  add: '新しい定型文',
  itemCount: '{{value}}項目',
  empty: {
    title: '定型文はまだありません',
    message:
      '定型文があると、項目をタップするだけで記録を書けます。基本セット（{{names}}）は、追加したあとで自由に直せます。',
    addOwn: '自分で作成する',
  },
  starter: {
    add: '基本セットを追加',
    addMissing: '基本セットから{{names}}を追加',
    added: '基本セットを追加しました',
  },
  editTitle: '定型文の編集',
  name: '名前',
  namePlaceholder: '例：基本観察',
  category: '分類',
  categoryPlaceholder: '例：観察',
  items: '項目',
  addItem: '項目を追加',
  noItems: '項目を1つ以上入力してください',
  invalidItems: '入力内容に誤りのある項目があります',
  item: {
    untitled: '項目{{position}}',
    label: '項目名',
    labelPlaceholder: '例：皮膚の状態',
    text: '記録に入る文',
    textPlaceholder: '例：意識清明で、会話は良好。',
    textHint: '空欄なら項目名が入ります',
    choices: '選択肢',
    choicesPlaceholder: '例：異常なし、発赤、創傷',
    choicesHint: '改行か「、」で区切ります。なくてもかまいません',
    tooManyChoices: '選択肢は{{limit}}個までです',
    choiceTooLong: '選択肢は1つ{{limit}}文字以内で入力してください',
    preview: '記録にはこう入ります',
    moveUp: '{{label}}を上へ',
    moveDown: '{{label}}を下へ',
    remove: 'この項目を削除',
    removeTitle: '「{{label}}」を削除しますか？',
    removeMessage: '定型文を保存すると、この項目は選べなくなります。',
  },
  delete: {
    action: '定型文を削除',
    title: '「{{name}}」を削除しますか？',
    message:
      'すべての職員の記録画面で選べなくなります。これまでの記録は変わりません。',
    done: '定型文を削除しました',
  },
  conflict: {
    title: 'ほかの端末で更新されています',
    message:
      '{{time}} に次の内容で保存されました。あなたの入力は、まだこの画面に残っています。',
    overwrite: '自分の内容で上書きする',
    reload: '入力を破棄して最新を開く',
    deleted:
      'この定型文はほかの端末で削除されました。もう一度保存すると、新しい定型文として追加します。',
  },
};
