import { fireEvent, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import '../i18n';
import { ErrorBoundary } from './ErrorBoundary';

const readContent = jest.fn<string, []>();

function Content() {
  return <Text>{readContent()}</Text>;
}

async function renderFailingContent() {
  readContent.mockImplementation(() => {
    throw new Error('render failed');
  });
  await render(
    <ErrorBoundary>
      <Content />
    </ErrorBoundary>,
  );
}

// React reports each caught render error on the console.
beforeEach(() => jest.spyOn(console, 'error').mockImplementation());
afterEach(() => jest.restoreAllMocks());

test('a render error shows that drafts are kept', async () => {
  await renderFailingContent();

  expect(screen.getByText(/下書きと送信待ちの記録は/)).toBeOnTheScreen();
});

test('restarting mounts the content again', async () => {
  await renderFailingContent();
  readContent.mockReturnValue('ホーム');

  await fireEvent.press(screen.getByRole('button', { name: 'アプリを再起動' }));

  expect(screen.getByText('ホーム')).toBeOnTheScreen();
});
