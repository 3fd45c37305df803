/** Mounts the whole app on React Native's components, which reject what the browser preview accepts. */
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { App } from '../App';
import billingCodes from '../server/internal/billing/fee_table_2022.json';
import { createPatient } from './domain/billing/testSupport/fixtures';
import { STARTER_TEMPLATES } from './domain/starterTemplates';
import { createRecord } from './domain/testSupport/records';
import { enrollAppLock } from './lock/appLock';
import {
  advanceTime,
  NURSE_ID,
  startScenario,
  type Scenario,
} from './sync/testSupport/scenario';

const PROFILE = {
  id: NURSE_ID,
  displayName: '中村 恵',
  email: 'nakamura@example.jp',
  role: 'admin',
  profession: 'nurse',
  active: true,
  agency: { name: 'さくら', feeRevision: '2022', billingFlags: [] },
};

const reportError = jest.spyOn(console, 'error');
// Reanimated warns that Jest's scroll views have no native tag.
jest.spyOn(console, 'warn').mockImplementation();

function addResponses({ network, server, patient, visit }: Scenario) {
  const templates = STARTER_TEMPLATES.map(template => ({
    ...template,
    id: template.name,
  }));
  const record = createRecord({
    patientId: patient.id,
    authorId: NURSE_ID,
    startedAt: '2027-01-12T04:00:00Z',
    endedAt: '2027-01-12T05:00:00Z',
    vitals: { tempC: 38.2 },
  });
  server.patients.set(patient.id, createPatient(patient));
  server.records.set(record.id, record);
  Object.entries({
    '/me': PROFILE,
    '/staff': { items: [PROFILE] },
    '/templates': { items: templates },
    '/billing-codes': { items: billingCodes },
    [`/visits/${visit.id}`]: visit,
    [`/records/${record.id}`]: record,
  }).forEach(([path, body]) =>
    network.addFault({ status: 200, body }, new RegExp(`^GET ${path}$`)),
  );
}

/** Effects run when an `act` ends, so the queries that they start need a second one. */
async function waitForQueries() {
  await act(() => advanceTime());
  await act(() => advanceTime(1000));
}

async function pressElement(role: string, name: string | RegExp) {
  await fireEvent.press(screen.getAllByRole(role, { name })[0]);
  await waitForQueries();
}

async function openPatient() {
  await pressElement('tab', '利用者');
  await pressElement('button', /山田 花子/);
}

beforeEach(async () => {
  const scenario = await startScenario();
  addResponses(scenario);
  await scenario.restartApp();
  scenario.phone.killApp();
  const services = scenario.phone.createServices();
  await enrollAppLock(services);
  reportError.mockClear();
  await render(<App services={services} />);
  await waitForQueries();
});

afterEach(() => expect(reportError).not.toHaveBeenCalled());

test('the editor takes a vital from its picker', async () => {
  await pressElement('button', '記録をはじめる');
  await pressElement('button', /^体温.*測定なし/);

  await pressElement('button', '38.0');

  expect(screen.getByRole('tab', { name: /38\.0/ })).toBeOnTheScreen();
});

test('the editor opens Billing Entry', async () => {
  await pressElement('button', '記録をはじめる');

  await pressElement('button', '算定項目を選ぶ');

  expect(screen.getByRole('status')).toHaveTextContent(/合計/);
});

test('Patient Detail draws the chart', async () => {
  await openPatient();

  await fireEvent(screen.getByTestId('chart-area'), 'layout', {
    nativeEvent: { layout: { width: 320 } },
  });

  expect(
    screen.getByText('38.2', { includeHiddenElements: true }),
  ).toBeOnTheScreen();
});

test('a past record opens', async () => {
  await openPatient();
  await pressElement('button', '過去の記録');

  await pressElement('button', /状態に変化なし。/);

  expect(screen.getByText('記録者')).toBeOnTheScreen();
});

test("a visit in the day's timeline opens its form", async () => {
  await pressElement('tab', '予定');

  await pressElement('button', /山田 花子/);

  expect(screen.getByRole('button', { name: '保存する' })).toBeOnTheScreen();
});

test('Settings opens a sheet', async () => {
  await pressElement('tab', '設定');

  await pressElement('button', /言語/);

  expect(screen.getByRole('radio', { name: 'English' })).toBeOnTheScreen();
});
