import { readMailedCode } from '../dev/client/accounts';
import {
  enterMailedCode,
  openSetting,
  submitCredentials,
} from './support/accountActions';
import { recordVisit } from './support/editorActions';
import { expect, test } from './support/fixtures';
import { getButton, getField, getTab, pressButton } from './support/locators';
import { createEmail } from './support/station';

test('a new agency gets its first record from a nurse to the admin, through the screens alone', async ({
  backend,
  openDevice,
}) => {
  const adminEmail = createEmail();
  const nurseEmail = createEmail();
  const { page: admin } = await openDevice();
  const { page: nurse } = await openDevice();

  await test.step('the admin registers the agency', async () => {
    await getButton(admin, '管理者の方：ステーションを登録').click();
    await getField(admin, 'ステーション名').fill('さくら訪問看護ステーション');
    await getField(admin, '氏名').fill('中村 恵');
    await submitCredentials(admin, adminEmail);
    await enterMailedCode(admin, backend, adminEmail);
    await expect(admin.getByText('はじめの準備')).toBeVisible();
  });

  const invitationCode =
    await test.step('the admin invites a nurse', async () => {
      await openSetting(admin, '職員');
      await getButton(admin, '職員を招待').click();
      await getField(admin, '氏名').fill('佐藤 美咲');
      await getField(admin, 'メールアドレス').fill(nurseEmail);
      await getButton(admin, '招待メールを送る').click();
      await expect(admin.getByText('招待中 1人')).toBeVisible();
      await pressButton(admin, '戻る');
      return readMailedCode(backend, nurseEmail);
    });

  await test.step('the admin creates a patient', async () => {
    await getTab(admin, '利用者').click();
    await getButton(admin, '新しい利用者').click();
    await getField(admin, '氏名').fill('山田 花子');
    await getField(admin, 'ふりがな').fill('やまだ はなこ');
    await getField(admin, '生年月日').fill('昭和17年4月2日');
    await admin.getByRole('radio', { name: '医療保険' }).click();
    await getButton(admin, '保存する').click();
    await expect(getButton(admin, '過去の記録')).toBeVisible();
    await pressButton(admin, '戻る');
  });

  await test.step('the admin gives the nurse a visit today', async () => {
    await getTab(admin, 'ホーム').click();
    await getButton(admin, /^最初の訪問を入れる/).click();
    await getButton(admin, /利用者を選ぶ/).click();
    await getButton(admin, /山田 花子/).click();
    await getButton(admin, /^担当者/).click();
    await admin.getByRole('dialog').getByText('佐藤 美咲').click();
    await getButton(admin, '保存する').click();
    await expect(getTab(admin, 'ホーム')).toBeVisible();
  });

  await test.step('the nurse joins', async () => {
    await getButton(nurse, 'アカウントを作成').click();
    await getField(nurse, '氏名').fill('佐藤 美咲');
    await submitCredentials(nurse, nurseEmail);
    await enterMailedCode(nurse, backend, nurseEmail);
    await getField(nurse, '招待コード').fill(invitationCode);
    await getButton(nurse, '参加する').click();
  });

  await test.step('the nurse submits the record', async () => {
    await recordVisit(nurse, '仙骨部の発赤は消退している。');
    await expect(nurse.getByText('保存済み')).toBeVisible();
  });

  await test.step('the admin reads it', async () => {
    await getTab(admin, '利用者').click();
    await getButton(admin, /山田 花子/).click();
    await getButton(admin, '過去の記録').click();
    await getButton(admin, /仙骨部の発赤は消退している。/).click();
    await expect(admin.getByText('記録者')).toBeVisible();
    await expect(
      admin.getByText('仙骨部の発赤は消退している。').last(),
    ).toBeVisible();
  });
});
