import { openVisit } from './support/editorActions';
import { expect, test } from './support/editorFixtures';
import { updateVisit } from './support/serverWrites';
import { getInstant } from './support/time';

test('the editor warns about a visit of a later date', async ({
  station,
  visit,
  openDevice,
}) => {
  const { page } = await openDevice(station.nurse);
  await openVisit(page);

  await updateVisit(station.admin, visit, {
    start: getInstant(13, 0, 7),
  });

  await expect(page.getByText('まだ訪問日になっていません')).toBeVisible();
});

test('the editor names the colleague whom the visit is assigned to', async ({
  station,
  visit,
  openDevice,
}) => {
  const { page } = await openDevice(station.nurse);
  await openVisit(page);

  await updateVisit(station.admin, visit, {
    staffId: station.admin.profile.id,
  });

  await expect(page.getByText('中村 恵さんが担当する訪問です')).toBeVisible();
});

test("the editor says that the visit's draft is a colleague's", async ({
  station,
  visit,
  openDevice,
}) => {
  await station.submitRecord(visit, { status: 'draft' }, station.admin);
  const { page } = await openDevice(station.nurse);

  await openVisit(page);

  await expect(page.getByText('ほかの職員が、この訪問の下書き')).toBeVisible();
});
