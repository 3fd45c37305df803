import type {
  CareLevel,
  PatientFlag,
  PatientInput,
  Sex,
} from '../../src/api/schema.generated';
import { addDays } from '../../src/domain/calendar';

type PatientRow = [
  name: string,
  kana: string,
  birthDate: string,
  sex: Sex,
  careLevel: CareLevel | null,
  diagnosis: string,
  flags?: PatientFlag[],
];

/** Fictitious people. */
const PATIENT_ROWS: PatientRow[] = [
  ['小林 清', 'こばやし きよし', '1938-11-03', 'male', '要介護2', '慢性心不全'],
  [
    '山田 花子',
    'やまだ はなこ',
    '1942-04-02',
    'female',
    '要介護3',
    'パーキンソン病',
    ['appendix7'],
  ],
  [
    '加藤 文子',
    'かとう ふみこ',
    '1940-06-21',
    'female',
    '要介護1',
    'アルツハイマー型認知症',
  ],
  ['吉田 昭', 'よしだ あきら', '1945-09-12', 'male', '要介護2', '2型糖尿病'],
  ['伊藤 茂', 'いとう しげる', '1947-02-18', 'male', '要介護2', '脳梗塞後遺症'],
  [
    '山口 節子',
    'やまぐち せつこ',
    '1936-01-27',
    'female',
    '要介護4',
    '仙骨部褥瘡',
    ['appendix8'],
  ],
  [
    '鈴木 一郎',
    'すずき いちろう',
    '1935-08-09',
    'male',
    '要介護4',
    '慢性閉塞性肺疾患',
    ['appendix8'],
  ],
  [
    '斎藤 正雄',
    'さいとう まさお',
    '1951-12-05',
    'male',
    null,
    '膵癌末期',
    ['appendix7'],
  ],
  [
    '清水 久子',
    'しみず ひさこ',
    '1939-03-30',
    'female',
    '要支援2',
    '高血圧症、変形性膝関節症',
  ],
  [
    '森 幸子',
    'もり さちこ',
    '1944-07-07',
    'female',
    '要介護1',
    '大腿骨頸部骨折術後',
  ],
  [
    '池田 勇',
    'いけだ いさむ',
    '1941-10-15',
    'male',
    '要介護3',
    '前立腺肥大症',
    ['appendix8'],
  ],
  [
    '髙橋 和子',
    'たかはし かずこ',
    '1944-05-23',
    'female',
    '要支援2',
    '心房細動',
  ],
  [
    '橋本 千代',
    'はしもと ちよ',
    '1932-02-11',
    'female',
    '要介護5',
    '誤嚥性肺炎後、廃用症候群',
  ],
  ['阿部 博', 'あべ ひろし', '1949-07-15', 'male', '要介護1', '慢性腎臓病'],
  [
    '石川 洋子',
    'いしかわ ようこ',
    '1948-09-01',
    'female',
    '要支援1',
    '腰部脊柱管狭窄症',
  ],
  [
    '前田 実',
    'まえだ みのる',
    '1943-04-19',
    'male',
    '要介護2',
    '直腸癌術後、ストーマ造設',
    ['appendix8'],
  ],
  [
    '渡辺 トミ',
    'わたなべ とみ',
    '1930-03-08',
    'female',
    '要介護5',
    '多系統萎縮症',
    ['appendix7'],
  ],
  [
    '藤田 恵美',
    'ふじた えみ',
    '1971-06-26',
    'female',
    null,
    '多発性硬化症',
    ['appendix7'],
  ],
  [
    '岡田 春江',
    'おかだ はるえ',
    '1937-04-04',
    'female',
    '要介護2',
    '関節リウマチ',
  ],
  ['後藤 隆', 'ごとう たかし', '1952-01-14', 'male', '要介護3', '脳出血後遺症'],
  [
    '長谷川 静江',
    'はせがわ しずえ',
    '1934-12-20',
    'female',
    '要介護3',
    'レビー小体型認知症',
  ],
  [
    '村上 三郎',
    'むらかみ さぶろう',
    '1940-08-28',
    'male',
    '要介護2',
    '間質性肺炎',
  ],
  [
    '近藤 光子',
    'こんどう みつこ',
    '1946-11-11',
    'female',
    '要介護1',
    '2型糖尿病、糖尿病性網膜症',
  ],
  ['坂本 進', 'さかもと すすむ', '1942-05-05', 'male', '要支援2', '狭心症'],
  [
    '遠藤 良子',
    'えんどう よしこ',
    '1941-02-02',
    'female',
    '要介護2',
    '腰椎圧迫骨折',
  ],
  [
    '青木 誠',
    'あおき まこと',
    '1963-10-09',
    'male',
    '要介護4',
    '筋萎縮性側索硬化症',
    ['appendix7'],
  ],
  [
    '西村 キヨ',
    'にしむら きよ',
    '1929-09-17',
    'female',
    '要介護4',
    '慢性心不全、認知症',
  ],
  ['福田 武', 'ふくだ たけし', '1939-06-13', 'male', '要介護3', '肝硬変'],
  ['太田 敏子', 'おおた としこ', '1943-01-22', 'female', '要介護1', '骨粗鬆症'],
  [
    '三浦 稔',
    'みうら みのる',
    '1950-03-16',
    'male',
    '要支援2',
    '頸椎症性脊髄症',
  ],
];

const DISTRICTS = ['桜台', '豊玉北', '栄町', '羽沢', '氷川台'];
const DOCTOR_NAMES = [
  'ひだまり在宅クリニック 原田医師',
  'こもれび内科 野口医師',
];
const ALLERGIES = [
  '',
  'ペニシリン',
  '',
  '',
  '',
  'ラテックス',
  '',
  '',
  'ヨード',
];
const NOTES = [
  '玄関のキーボックスで入室。駐輪は建物の右手。',
  '難聴あり。右側から話しかける。',
  '',
];

export function listSeedPatients(today: string): PatientInput[] {
  return PATIENT_ROWS.map(
    ([name, kana, birthDate, sex, careLevel, diagnosis, flags = []], index) => {
      // A few instructions expire within the 14-day warning.
      const instructionEnd = addDays(today, index % 13 === 1 ? 9 : 35 + index);
      const lineNumber = String(index).padStart(2, '0');
      return {
        name,
        kana,
        birthDate,
        sex,
        careLevel,
        diagnosis,
        insuranceType:
          careLevel === null || flags.includes('appendix7')
            ? 'medical'
            : 'longTermCare',
        billingFlags:
          index % 3 === 0 ? flags : [...flags, 'twentyFourHourConsent'],
        address: `東京都練馬区${DISTRICTS[index % DISTRICTS.length]}0-0-${index + 1}`,
        phone: `03-5555-01${lineNumber}`,
        emergencyContact: `${index % 2 === 0 ? '長男' : '長女'} 03-5555-02${lineNumber}`,
        doctorName: DOCTOR_NAMES[index % DOCTOR_NAMES.length],
        doctorPhone: '03-5555-0300',
        allergies: ALLERGIES[index % ALLERGIES.length],
        notes: NOTES[index % NOTES.length],
        instructionStart: addDays(instructionEnd, -180),
        instructionEnd,
      };
    },
  );
}
