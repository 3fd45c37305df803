/** `npm run dev`: the Go server on a seeded development database, the mail sink, Metro and the preview. */
import { mkdirSync } from 'node:fs';
import path from 'node:path';
import { signIn, TEST_PASSWORD, type Backend } from '../client/accounts';
import type { PanelGroup } from '../preview/panelPlugin';
import { seedStaff, TEST_LOGINS } from '../seed/staff';
import { seedStation } from '../seed/station';
import { buildApiServer, startApiServer } from './apiServer';
import { createDatabase, dropDatabase, runSql } from './database';
import { POSTGRES_URL, PROJECT_DIRECTORY } from './environment';
import { API_PORT, launchApp, type AddCleanup } from './launch';
import { startMailSink } from './mailSink';
import { checkServerPrerequisites } from './prerequisites';

const DATABASE_NAME = 'yubisaki_development';
const DATA_DIRECTORY = path.join(PROJECT_DIRECTORY, '.data');
/** The database's comment once seeding has finished. A database without it is rebuilt. */
const SEEDED_COMMENT = 'seeded';

async function isDatabaseSeeded(): Promise<boolean> {
  const { rows } = await runSql(
    POSTGRES_URL,
    "SELECT shobj_description(oid, 'pg_database') AS comment FROM pg_database WHERE datname = $1",
    [DATABASE_NAME],
  );
  return rows[0]?.comment === SEEDED_COMMENT;
}

function createLoginGroup(backend: Backend): PanelGroup {
  return {
    title: 'Sign in as',
    actions: TEST_LOGINS.map(({ email, displayName, role, profession }) => ({
      label: `${displayName} (${role === 'admin' ? role : profession})`,
      run: async () => ({ token: (await signIn(backend, email)).token }),
    })),
  };
}

async function startBackend(addCleanup: AddCleanup): Promise<PanelGroup[]> {
  await checkServerPrerequisites();
  console.log('Building the server…');
  await buildApiServer();

  let isSeeded = await isDatabaseSeeded();
  if (!isSeeded) {
    await dropDatabase(DATABASE_NAME);
  }
  const mailSink = await startMailSink(
    (address, code) => isSeeded && console.log(`Code for ${address}: ${code}`),
  );
  addCleanup(mailSink.stop);

  mkdirSync(DATA_DIRECTORY, { recursive: true });
  const options = {
    databaseUrl: await createDatabase(DATABASE_NAME),
    smtpUrl: mailSink.smtpUrl,
    dataDirectory: DATA_DIRECTORY,
    port: API_PORT,
  };
  let server = await startApiServer(options);
  addCleanup(() => server.stop());
  const backend = { apiUrl: server.url, inboxUrl: mailSink.inboxUrl };

  if (!isSeeded) {
    console.log('Seeding a fictitious station…');
    await seedStation(await seedStaff(backend));
    await runSql(
      POSTGRES_URL,
      `COMMENT ON DATABASE ${DATABASE_NAME} IS '${SEEDED_COMMENT}'`,
    );
    isSeeded = true;
  }

  console.log(
    `\nTest logins (password ${TEST_PASSWORD}; mailed codes are printed here):`,
  );
  TEST_LOGINS.forEach(({ email, displayName, role }) =>
    console.log(`  ${email.padEnd(24)}${role.padEnd(7)}${displayName}`),
  );

  return [
    createLoginGroup(backend),
    {
      title: 'Server',
      actions: [
        {
          label: 'Stop (work offline)',
          async run() {
            await server.stop();
            return { networkEvent: 'offline' };
          },
        },
        {
          label: 'Start',
          async run() {
            await server.stop();
            server = await startApiServer(options);
            return { networkEvent: 'online' };
          },
        },
      ],
    },
  ];
}

void launchApp(startBackend);
