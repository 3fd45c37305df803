/** The specification's routes behave alike on the Go server and on the in-memory server. */
import { randomUUID } from 'node:crypto';
import { createApiClient, getData } from '../../dev/client/apiClient';
import { createContractTest, SERVER_NAMES } from '../support/contractFixtures';
import { expect } from '../support/fixtures';
import { BASIC_FEE_CODE } from '../support/station';

const TEMPLATE = {
  name: '基本観察',
  category: '観察',
  items: [{ label: '意識清明', text: '意識清明。' }],
};

for (const serverName of SERVER_NAMES) {
  const test = createContractTest(serverName);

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
        // @ts-expect-error The birth date is left out.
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
  });
}
