/** The record and photo routes behave alike on the Go server and on the in-memory server. */
import { readFileSync } from 'node:fs';
import { getData } from '../../dev/client/apiClient';
import { createContractTest, SERVER_NAMES } from '../support/contractFixtures';
import { expect } from '../support/fixtures';

for (const serverName of SERVER_NAMES) {
  const test = createContractTest(serverName);

  test.describe(serverName, () => {
    test('POST /records marks the visit as recorded', async ({
      admin,
      factories,
    }) => {
      const visit = await factories.createVisit(
        await factories.createPatient(),
      );
      await factories.submitRecord(visit);
      const actual = await getData(
        admin.api.GET('/visits/{id}', { params: { path: { id: visit.id } } }),
      );
      expect(actual.status).toBe('recorded');
    });

    test('POST /records refuses a vital that is out of range', async ({
      factories,
    }) => {
      const visit = await factories.createVisit(
        await factories.createPatient(),
      );
      await expect(
        factories.submitRecord(visit, { vitals: { spo2: 120 } }),
      ).rejects.toThrow('"vitals.spo2":"out_of_range"');
    });

    test('GET /patients/:id/records lists the newest first', async ({
      admin,
      factories,
    }) => {
      const patient = await factories.createPatient();
      for (const start of ['2026-12-01T04:00:00Z', '2026-12-08T04:00:00Z']) {
        await factories.submitRecord(
          await factories.createVisit(patient, { start }),
          { body: start },
        );
      }
      const { items } = await getData(
        admin.api.GET('/patients/{id}/records', {
          params: { path: { id: patient.id } },
        }),
      );
      expect(items.map(record => record.body)).toEqual([
        '2026-12-08T04:00:00Z',
        '2026-12-01T04:00:00Z',
      ]);
    });

    test('PUT /records/:id with a stale version gets 409 with the current record', async ({
      admin,
      factories,
    }) => {
      const { id, visitId, version, billingEntries } =
        await factories.submitRecord(
          await factories.createVisit(await factories.createPatient()),
        );
      const updateBody = (body: string) =>
        admin.api.PUT('/records/{id}', {
          params: { path: { id } },
          body: { visitId, version, billingEntries, status: 'submitted', body },
        });
      await getData(updateBody('first'));
      const { response, error } = await updateBody('second');
      expect([response.status, error?.currentResource]).toMatchObject([
        409,
        { body: 'first' },
      ]);
    });

    test('POST /records/:id/photos returns a blobUrl that serves the image', async ({
      admin,
      factories,
    }) => {
      const { id } = await factories.submitRecord(
        await factories.createVisit(await factories.createPatient()),
      );
      const form = new FormData();
      form.append(
        'image',
        new Blob(
          [
            readFileSync(
              'ios/Yubisaki/Images.xcassets/LaunchMark.imageset/mark@2x.png',
            ),
          ],
          { type: 'image/png' },
        ),
        'photo.png',
      );
      form.append('caption', '仙骨部');
      const { blobUrl } = await getData(
        admin.api.POST('/records/{id}/photos', {
          params: { path: { id } },
          body: { image: '' },
          bodySerializer: () => form,
        }),
      );
      const response = await fetch(admin.apiUrl + blobUrl, {
        headers: { Authorization: `Bearer ${admin.token}` },
      });
      expect(response.headers.get('Content-Type')).toMatch(/^image\//);
    });
  });
}
