/** The templates that a new agency can add in one step. Visit records are written in Japanese in either UI language. */
import type { TemplateInput, TemplateItem } from '../api/schema.generated';

function createStatement(label: string, text = `${label}。`): TemplateItem {
  return { label, text };
}

function createChoice(label: string, choices: string[]): TemplateItem {
  return { label, text: '', choices };
}

export const STARTER_TEMPLATES: TemplateInput[] = [
  {
    name: '基本観察',
    category: '観察',
    items: [
      createStatement('意識清明、会話良好'),
      createChoice('皮膚の状態', ['異常なし', '発赤', '創傷']),
      createStatement('内服は指示どおり', '内服は指示どおり行えている。'),
      createChoice('呼吸', ['平静', '労作時に息切れ', '喘鳴あり', '痰が多い']),
      createChoice('食事量', ['全量', '半量程度', '数口', '摂取なし']),
      createChoice('水分摂取', ['十分', 'やや少ない', '不足']),
      createChoice('睡眠', ['良好', '中途覚醒あり', '不眠', '昼夜逆転']),
      createChoice('疼痛', ['なし', '自制内', '増強あり']),
      createChoice('浮腫', ['なし', '足背のみ', '下腿まで', '増強あり']),
      createStatement('転倒なし', '前回訪問以降、転倒なし。'),
      createStatement(
        '緊急時の連絡方法を確認',
        '体調が変化したときの連絡方法を本人・家族と確認した。',
      ),
    ],
  },
  {
    name: '褥瘡・創傷ケア',
    category: '処置',
    items: [
      createChoice('創の部位', [
        '仙骨部',
        '尾骨部',
        '大転子部',
        '踵部',
        '下腿',
      ]),
      createChoice('創の深さ', [
        '持続する発赤',
        '真皮まで',
        '皮下組織まで',
        '判定不能',
      ]),
      createChoice('滲出液', ['なし', '少量', '中等量', '多量']),
      createChoice('感染徴候', ['なし', '発赤・熱感', '排膿・悪臭']),
      createChoice('創面', ['上皮化', '良性肉芽', '不良肉芽', '壊死組織あり']),
      createChoice('前回との比較', ['改善', '変化なし', '悪化']),
      createStatement('創部を洗浄', '創部と周囲の皮膚を微温湯で洗浄した。'),
      createStatement(
        '外用薬・被覆材を交換',
        '指示の外用薬を塗布し、被覆材を交換した。',
      ),
      createStatement(
        '除圧を指導',
        '体位変換と除圧の方法を本人・家族に説明した。',
      ),
      createStatement('主治医へ報告', '創の状態を主治医へ報告した。'),
    ],
  },
  {
    name: '服薬',
    category: '療養支援',
    items: [
      createChoice('服薬状況', [
        '指示どおり',
        '飲み忘れあり',
        '重複あり',
        '自己中断',
      ]),
      createChoice('薬の管理', ['本人', '家族', '看護師', '訪問薬剤師']),
      createChoice('副作用の徴候', [
        'なし',
        'ふらつき',
        '眠気',
        '消化器症状',
        '出血傾向',
      ]),
      createChoice('頓服の使用', [
        'なし',
        'あり・効果あり',
        'あり・効果不十分',
      ]),
      createStatement('残薬を確認', '残薬の数を確認した。'),
      createStatement(
        '服薬カレンダーにセット',
        '次回訪問までの薬を服薬カレンダーにセットした。',
      ),
      createStatement(
        '処方の変更を説明',
        '処方の変更点をお薬手帳で確認し、本人・家族に説明した。',
      ),
    ],
  },
  {
    name: '排泄',
    category: '療養支援',
    items: [
      createChoice('最終排便', ['本日', '昨日', '2日前', '3日以上前']),
      createChoice('便の性状', ['硬便', '普通便', '軟便', '泥状便', '水様便']),
      createChoice('腸蠕動音', ['良好', '減弱', '亢進']),
      createChoice('腹部膨満', ['なし', '軽度', '著明']),
      createChoice('尿の性状', ['淡黄色・清明', '濃縮尿', '混濁あり', '血尿']),
      createChoice('尿道カテーテル', ['流出良好', '流出不良', '交換した']),
      createStatement('腹部マッサージ', '腹部マッサージを行った。'),
      createStatement('浣腸', '指示に基づき浣腸を行った。'),
      createStatement('摘便', '摘便を行った。'),
      createStatement('陰部洗浄・おむつ交換', '陰部洗浄とおむつ交換を行った。'),
    ],
  },
  {
    name: 'リハビリ',
    category: 'リハビリ',
    items: [
      createStatement('関節可動域訓練', '四肢の関節可動域訓練を行った。'),
      createStatement('下肢の筋力訓練', '下肢の筋力訓練を行った。'),
      createChoice('起き上がり', ['自立', '見守り', '一部介助', '全介助']),
      createChoice('移乗', ['自立', '見守り', '一部介助', '全介助']),
      createChoice('歩行練習', ['独歩', '杖歩行', '歩行器', '手引き歩行']),
      createChoice('ふらつき', ['なし', '方向転換時', '常時']),
      createChoice('運動後の状態', ['変化なし', '軽い疲労', '息切れ', '疼痛']),
      createStatement('嚥下体操', '嚥下体操を行った。'),
      createStatement(
        '自主トレーニングを指導',
        '自主トレーニングの内容を本人・家族に説明した。',
      ),
    ],
  },
];

/** Returns the starter templates whose name is not among `templates`. */
export function listMissingStarterTemplates(
  templates: { name: string }[],
): TemplateInput[] {
  return STARTER_TEMPLATES.filter(
    starter => !templates.some(({ name }) => name === starter.name),
  );
}
