/** The specification's routes behave alike on the Go server and on the in-memory server. */
import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import {
  loadMember,
  registerAgency,
  type Member,
} from '../../dev/client/accounts';
import { createApiClient, getData } from '../../dev/client/apiClient';
import { startInMemoryServer } from '../../dev/inMemory/server';
import { expect, test as base } from '../support/fixtures';
import {
  BASIC_FEE_CODE,
  createEmail,
  createFactories,
} from '../support/station';

const TEMPLATE = {
  name: '基本観察',
  category: '観察',
  items: [{ label: '意識清明', text: '意識清明。' }],
};

for (const serverName of ['Go server', 'in-memory server']) {
  const test = base.extend<{
    admin: Member & { apiUrl: string };
    factories: ReturnType<typeof createFactories>;
  }>({
    admin: async ({ backend }, provide) => {
      if (serverName === 'Go server') {
        const admin = await registerAgency(backend, {
          email: createEmail(),
          displayName: '中村 恵',
          agencyName: 'さくら',
        });
        return provide({ ...admin, apiUrl: backend.apiUrl });
      }
      const server = await startInMemoryServer();
      await provide({
        ...(await loadMember(server.url, 'any')),
        apiUrl: server.url,
      });
      await server.stop();
    },
    factories: ({ admin }, provide) => provide(createFactories(admin, admin)),
  });

  test.describe(serverName, () => {
    test('GET /me returns the staff member with the agency', async ({
      admin,
    }) => {
      expect(admin.profile).toMatchObject({
        role: 'admin',
        active: true,
        agency: { feeRevision: '2022' },
      });
    });

    test('a request without a token gets 401', async ({ admin }) => {
      const { response, error } = await createApiClient(admin.apiUrl).GET(
        '/patients',
      );
      expect([response.status, error?.code]).toEqual([401, 'unauthenticated']);
    });

    test('GET /patients?q= matches kana in either script', async ({
      admin,
      factories,
    }) => {
      const expected = await factories.createPatient();
      await factories.createPatient({
        name: '鈴木 一郎',
        kana: 'すずき いちろう',
      });
      const { items } = await getData(
        admin.api.GET('/patients', { params: { query: { q: 'ﾔﾏ' } } }),
      );
      expect(items.map(patient => patient.id)).toEqual([expected.id]);
    });

    test('GET /patients?assigned= leaves out the patients of others', async ({
      admin,
      factories,
    }) => {
      const expected = await factories.createPatient();
      await factories.createPatient({ assignedStaffIds: [] });
      const { items } = await getData(
        admin.api.GET('/patients', { params: { query: { assigned: true } } }),
      );
      expect(items.map(patient => patient.id)).toEqual([expected.id]);
    });

    test('POST /patients without a birth date gets a field error', async ({
      admin,
    }) => {
      const { error } = await admin.api.POST('/patients', {
        body: { name: '山田', kana: 'やまだ', insuranceType: 'medical' },
      });
      expect(error?.fieldErrors).toEqual({ birthDate: 'required' });
    });

    test('PUT /patients/:id stores the change', async ({
      admin,
      factories,
    }) => {
      const patient = await factories.createPatient();
      const params = { path: { id: patient.id } };
      await getData(
        admin.api.PUT('/patients/{id}', {
          params,
          body: { ...patient, notes: '難聴あり' },
        }),
      );
      expect(
        await getData(admin.api.GET('/patients/{id}', { params })),
      ).toMatchObject({ notes: '難聴あり', version: 2 });
    });

    test('GET /patients/:id of an unknown id gets 404', async ({ admin }) => {
      const { response } = await admin.api.GET('/patients/{id}', {
        params: { path: { id: randomUUID() } },
      });
      expect(response.status).toBe(404);
    });

    test('GET /visits?date= lists a visit under its date in Tokyo', async ({
      admin,
      factories,
    }) => {
      const expected = await factories.createVisit(
        await factories.createPatient(),
        { start: '2027-01-31T23:30:00Z' },
      );
      const { items } = await getData(
        admin.api.GET('/visits', {
          params: { query: { date: '2027-02-01', staff: admin.profile.id } },
        }),
      );
      expect(items.map(visit => visit.id)).toEqual([expected.id]);
    });

    test('POST /visits with repeatWeeks creates one series', async ({
      admin,
      factories,
    }) => {
      const { seriesId } = await factories.createVisit(
        await factories.createPatient(),
        { repeatWeeks: 4 },
      );
      const { items } = await getData(
        admin.api.GET('/visits', { params: { query: { series: seriesId! } } }),
      );
      expect(items).toHaveLength(4);
    });

    test('PUT /visits/:id refuses a duration of 91 minutes', async ({
      admin,
      factories,
    }) => {
      const visit = await factories.createVisit(
        await factories.createPatient(),
      );
      const { error } = await admin.api.PUT('/visits/{id}', {
        params: { path: { id: visit.id } },
        body: { ...visit, durationMin: 91 },
      });
      expect(error?.fieldErrors).toEqual({ durationMin: 'out_of_range' });
    });

    test('PUT /templates/:id stores the change', async ({ admin }) => {
      const template = await getData(
        admin.api.POST('/templates', { body: TEMPLATE }),
      );
      await getData(
        admin.api.PUT('/templates/{id}', {
          params: { path: { id: template.id } },
          body: { ...template, name: '服薬' },
        }),
      );
      expect((await getData(admin.api.GET('/templates'))).items).toMatchObject([
        { name: '服薬' },
      ]);
    });

    test('DELETE /templates/:id removes the template', async ({ admin }) => {
      const { id } = await getData(
        admin.api.POST('/templates', { body: TEMPLATE }),
      );
      await getData(
        admin.api.DELETE('/templates/{id}', { params: { path: { id } } }),
      );
      expect((await getData(admin.api.GET('/templates'))).items).toEqual([]);
    });

    test('a replayed Idempotency-Key returns the original resource', async ({
      admin,
    }) => {
      const request = {
        body: TEMPLATE,
        params: { header: { 'Idempotency-Key': randomUUID() } },
      };
      const expected = await getData(admin.api.POST('/templates', request));
      expect(await getData(admin.api.POST('/templates', request))).toEqual(
        expected,
      );
    });

    test('GET /billing-codes returns the fee table', async ({ admin }) => {
      const { items } = await getData(
        admin.api.GET('/billing-codes', {
          params: { query: { revision: '2022' } },
        }),
      );
      expect(items.find(({ code }) => code === BASIC_FEE_CODE)).toMatchObject({
        amount: 5550,
        unit: 'yen',
      });
    });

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
          body: form,
        }),
      );
      const response = await fetch(admin.apiUrl + blobUrl, {
        headers: { Authorization: `Bearer ${admin.token}` },
      });
      expect(response.headers.get('Content-Type')).toMatch(/^image\//);
    });
  });
}

for (const [mode, expected] of [
  ['unknown_account', 403],
  ['deactivated', 401],
] as const) {
  base(`the in-memory server can answer ${mode}`, async () => {
    const server = await startInMemoryServer();
    server.modes.account = mode;
    const { response, error } = await createApiClient(server.url, 'any').GET(
      '/me',
    );
    await server.stop();
    expect([response.status, error?.code]).toEqual([expected, mode]);
  });
}

base('the in-memory server drops requests while offline', async () => {
  const server = await startInMemoryServer();
  server.modes.network = 'offline';
  await expect(fetch(`${server.url}/health`)).rejects.toThrow();
  await server.stop();
});
