import { buildApiServer } from '../../dev/launcher/apiServer';
import { startTemporaryBackend } from '../../dev/launcher/temporaryBackend';
import { startProductionPreview } from '../../dev/preview/productionPreview';

export default async function startTestEnvironment() {
  await buildApiServer();
  const backend = await startTemporaryBackend();
  const preview = await startProductionPreview(backend.apiUrl).catch(
    async error => {
      await backend.stop();
      throw error;
    },
  );

  process.env.TEST_API_URL = backend.apiUrl;
  process.env.TEST_INBOX_URL = backend.inboxUrl;
  process.env.TEST_PREVIEW_PORT = String(preview.port);

  return async () => {
    await preview.stop();
    await backend.stop();
  };
}
