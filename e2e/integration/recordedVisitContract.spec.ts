/** A recorded visit's rules are alike on the Go server and on the in-memory server. */
import { getData } from '../../dev/client/apiClient';
import { createContractTest, SERVER_NAMES } from '../support/contractFixtures';
import { expect } from '../support/fixtures';
import { updateVisit } from '../support/serverWrites';

const CORRECTION = { status: 'recorded', visitType: 'emergency' } as const;

for (const serverName of SERVER_NAMES) {
  const test = createContractTest(serverName);

  test.describe(serverName, () => {
    test('PUT /visits/:id refuses a duration that was changed before the visit was recorded', async ({
      admin,
      factories,
    }) => {
      const visit = await factories.createVisit(
        await factories.createPatient(),
      );
      await factories.submitRecord(visit);
      await expect(
        updateVisit(admin, visit, { durationMin: 30 }),
      ).rejects.toThrow('"durationMin":"visit_recorded"');
    });

    test("PUT /visits/:id with a correction unlocks the visit's record", async ({
      admin,
      factories,
    }) => {
      const visit = await factories.createVisit(
        await factories.createPatient(),
      );
      const { id, version } = await factories.submitRecord(visit);
      await getData(
        admin.api.POST('/billing/confirmations', {
          body: { records: [{ id, version }] },
        }),
      );
      await updateVisit(admin, visit, CORRECTION);
      const actual = await getData(
        admin.api.GET('/records/{id}', { params: { path: { id } } }),
      );
      expect(actual).toMatchObject({
        status: 'submitted',
        visitType: 'emergency',
      });
    });

    test('POST /billing/confirmations skips a record that was shown before a correction', async ({
      admin,
      factories,
    }) => {
      const visit = await factories.createVisit(
        await factories.createPatient(),
      );
      const { id, version } = await factories.submitRecord(visit);
      await updateVisit(admin, visit, CORRECTION);
      const actual = await getData(
        admin.api.POST('/billing/confirmations', {
          body: { records: [{ id, version }] },
        }),
      );
      expect(actual).toEqual({ confirmedIds: [], skippedIds: [id] });
    });
  });
}
