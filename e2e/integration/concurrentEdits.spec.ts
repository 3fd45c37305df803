import { signIn } from '../../dev/client/accounts';
import { expect, test } from '../support/fixtures';
import { editValidRecord, startNodePhone } from '../support/nodePhone';

test('of two concurrent PUTs with one version, one is stored and one conflicts', async ({
  backend,
  station,
}) => {
  const visit = await station.createVisit(await station.createPatient());
  await station.submitRecord(visit);
  const members = [
    station.nurse,
    await signIn(backend, station.nurse.profile.email),
  ];
  const phones = await Promise.all(
    members.map(member => startNodePhone(backend.apiUrl, member)),
  );
  const drafts = await Promise.all(
    phones.map((phone, index) =>
      editValidRecord(phone, visit, `端末 ${index}`),
    ),
  );

  const outcomes = await Promise.all(
    phones.map((phone, index) =>
      phone.account.recordWriter.saveRecord(drafts[index]!, 'submitted'),
    ),
  );
  phones.forEach(phone => phone.killApp());

  expect(outcomes.map(({ type }) => type).sort()).toEqual(['conflict', 'sent']);
});
