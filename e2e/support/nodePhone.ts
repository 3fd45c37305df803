import { WebSocket } from 'ws';
import type { Member } from '../../dev/client/accounts';
import type { Visit } from '../../src/api/schema.generated';
import { TestPhone } from '../../src/sync/testSupport/testPhone';
import { BASIC_FEE_CODE } from './station';

/** A PNG of one pixel. */
const PHOTO_BASE64 =
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mNk+M9QDwADhgGAWjR9awAAAABJRU5ErkJggg==';

/** Runs the app's sync code in this process, signed in as `member`, with a filled cache. Call `killApp` when done. */
export async function startNodePhone(apiUrl: string, member: Member) {
  Object.assign(globalThis, { WebSocket });
  const photo = new Blob([Buffer.from(PHOTO_BASE64, 'base64')]);
  const phone = new TestPhone(apiUrl, photo);
  await phone.startApp(member.token);
  await phone.account.refresher.prefetchQueries();
  return phone;
}

/** Opens the visit's record with content that the server accepts as a submission. */
export function editValidRecord(phone: TestPhone, visit: Visit, body: string) {
  return phone.editRecord(visit, {
    body,
    startedAt: new Date().toISOString(),
    endedAt: null,
    billingEntries: [{ code: BASIC_FEE_CODE, quantity: 1 }],
  });
}

export async function submitFromPhone(
  phone: TestPhone,
  visit: Visit,
  body: string,
) {
  const draft = await editValidRecord(phone, visit, body);
  return phone.account.recordWriter.saveRecord(draft, 'submitted');
}

/** Returns the bodies of the patient's records as the phone has cached them. */
export function listCachedBodies(phone: TestPhone, patientId: string) {
  const { cache, queries } = phone.account;
  const records = cache.readData(queries.getRecentRecordsQuery(patientId));
  return records?.map(({ body }) => body) ?? [];
}
