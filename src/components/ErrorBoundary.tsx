import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { Component, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from './Button';
import { MessageScreen } from './MessageScreen';

function CrashScreen({ onRestart }: { onRestart(): void }): ReactElement {
  const { t } = useTranslation();
  return (
    <MessageScreen
      icon={CircleAlert}
      title={t('auth.crash.title')}
      message={t('auth.crash.message')}
    >
      <Button label={t('auth.crash.restart')} onPress={onRestart} />
    </MessageScreen>
  );
}

/**
 * Replaces `children` after a render error, and mounts them again on request. Drafts and the
 * outbox belong to the session above it, so they are kept and go on sending.
 */
export class ErrorBoundary extends Component<
  { children: ReactNode },
  { hasFailed: boolean }
> {
  state = { hasFailed: false };

  static getDerivedStateFromError(): { hasFailed: boolean } {
    return { hasFailed: true };
  }

  render(): ReactNode {
    return this.state.hasFailed ? (
      <CrashScreen onRestart={() => this.setState({ hasFailed: false })} />
    ) : (
      this.props.children
    );
  }
}
