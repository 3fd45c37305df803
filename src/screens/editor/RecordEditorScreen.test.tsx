import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import type { ReactNode } from 'react';
import * as typography from '../../components/Typography';
import { createPatient } from '../../domain/billing/testSupport/fixtures';
import { createRecord, VOIDING } from '../../domain/testSupport/records';
import type { MainRoutes } from '../../navigation/routes';
import { SessionProvider, useSession } from '../../queries/session';
import { ServicesContext } from '../../services/ServicesContext';
import {
  advanceTime,
  NURSE_ID,
  startScenario,
  type Scenario,
} from '../../sync/testSupport/scenario';
import { HomeScreen } from '../home/HomeScreen';
import { OutboxSection } from '../sync/OutboxSection';
import { RecordEditorScreen } from './RecordEditorScreen';

const Stack = createNativeStackNavigator<MainRoutes>();

/** Every section shows text, so the calls tell which sections have rendered. */
const renderText = jest.spyOn(typography, 'Typography');

let scenario: Scenario;

function EditorStack({
  recordId,
  children,
}: {
  recordId?: string;
  children?: ReactNode;
}) {
  const { patient, visit } = scenario;
  return useSession().state.status === 'signedIn' ? (
    <NavigationContainer>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen
          name="RecordEditor"
          component={RecordEditorScreen}
          initialParams={{ patientId: patient.id, visitId: visit.id, recordId }}
        />
      </Stack.Navigator>
      {children}
    </NavigationContainer>
  ) : null;
}

async function renderEditor(recordId?: string, otherScreen?: ReactNode) {
  scenario.phone.killApp();
  await render(
    <ServicesContext value={scenario.phone.createServices()}>
      <SessionProvider>
        <EditorStack recordId={recordId}>{otherScreen}</EditorStack>
      </SessionProvider>
    </ServicesContext>,
  );
  await act(() => advanceTime());
  await act(() => advanceTime(1000));
  renderText.mockClear();
}

function listRenderedTexts() {
  return [...new Set(renderText.mock.calls.map(([props]) => props.children))];
}

/** Kills the app at once, and returns the drafts that its next start finds. */
async function listDraftsAfterKill() {
  await screen.unmount();
  await scenario.restartApp();
  return scenario.phone.work.drafts;
}

beforeEach(async () => {
  scenario = await startScenario();
  const { id } = scenario.patient;
  scenario.server.patients.set(
    id,
    createPatient({ id, assignedStaffIds: [NURSE_ID] }),
  );
  await scenario.restartApp();
});

test('a stepper tap and its autosave re-render only that vital', async () => {
  await renderEditor();

  await fireEvent.press(screen.getByRole('button', { name: '体温を上げる' }));
  await act(() => advanceTime(1000));

  expect(listRenderedTexts()).toEqual(['体温 ℃', '36.6']);
});

test('a keystroke and its autosave re-render only the body', async () => {
  await renderEditor();

  await fireEvent.changeText(screen.getByLabelText('本文'), '発');
  await act(() => advanceTime(1000));

  expect(listRenderedTexts()).toEqual(['本文']);
});

test.each([
  ['Home', HomeScreen],
  ['the outbox', OutboxSection],
])('a later autosave does not re-render %s', async (_, OtherScreen) => {
  await renderEditor(undefined, <OtherScreen />);
  await fireEvent.changeText(screen.getByLabelText('本文'), '発');
  await act(() => advanceTime(1000));
  renderText.mockClear();

  await fireEvent.changeText(screen.getByLabelText('本文'), '発赤');
  await act(() => advanceTime(1000));

  expect(listRenderedTexts()).toEqual(['本文']);
});

test('an untouched editor stores no draft, even in the background', async () => {
  await renderEditor();

  await act(() => scenario.phone.lifecycleState.setValue('background'));

  expect(await listDraftsAfterKill()).toEqual([]);
});

test('moving to the background stores the last keystroke at once', async () => {
  await renderEditor();
  await fireEvent.changeText(screen.getByLabelText('本文'), '発');
  await fireEvent.changeText(screen.getByLabelText('本文'), '発赤');

  await act(() => scenario.phone.lifecycleState.setValue('background'));

  expect(await listDraftsAfterKill()).toMatchObject([
    { content: { body: '発赤' } },
  ]);
});

test.each([
  [{ authorId: 'colleague' }, '編集できるのは、記録した本人と管理者です。'],
  [
    { status: 'locked' },
    '算定が確定しています。修正は管理者に依頼してください。',
  ],
  [{ voiding: VOIDING }, 'この記録は無効にされています。'],
] as const)(
  'a cached record with %j opens read-only',
  async (overrides, expected) => {
    const record = createRecord({
      visitId: scenario.visit.id,
      patientId: scenario.patient.id,
      authorId: NURSE_ID,
      ...overrides,
    });
    scenario.server.records.set(record.id, record);
    await scenario.restartApp();
    await scenario.setOnline(false);

    await renderEditor(record.id);

    expect(screen.getByText(expected)).toBeOnTheScreen();
    expect(screen.queryByLabelText('本文')).toBeNull();
  },
);

test('input survives a reconnect that finds the patient unassigned', async () => {
  const { network, patient, server } = scenario;
  await scenario.setOnline(false);
  await renderEditor();
  await fireEvent.changeText(screen.getByLabelText('本文'), '発赤');
  server.patients.get(patient.id)!.assignedStaffIds = [];

  network.clearFaults();
  network.addFault('offline', new RegExp(`^GET /patients/${patient.id}$`));
  await act(() => advanceTime(30_000));

  expect(screen.getByLabelText('本文')).toHaveDisplayValue('発赤');
});

test('Submit is enabled again after the photo library fails', async () => {
  await renderEditor();

  await fireEvent.press(screen.getByRole('button', { name: '選ぶ' }));
  await act(() => advanceTime());

  expect(screen.getByRole('button', { name: '提出する' })).toBeEnabled();
});
