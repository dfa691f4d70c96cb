import { Component, type ReactElement, type ReactNode } from 'react';

import { t } from '@/i18n/t';
import { logError } from '@/platform/errors/log';
import { shareLog } from '@/platform/errors/share-log';
import { Button } from '@/ui/controls/Button';
import { useAction } from '@/ui/hooks/useAction';
import { Screen } from '@/ui/layout/Screen';
import { EmptyState } from '@/ui/layout/states';

interface State {
  hasFailed: boolean;
}

/** Logs a failure to draw a screen, and offers a fresh start in place of a blank one. */
export class ErrorBoundary extends Component<{ children: ReactNode }, State> {
  override state: State = { hasFailed: false };

  static getDerivedStateFromError(): State {
    return { hasFailed: true };
  }

  override componentDidCatch(error: Error): void {
    logError(error);
  }

  override render(): ReactNode {
    if (!this.state.hasFailed) return this.props.children;
    return <Crashed onRetry={() => this.setState({ hasFailed: false })} />;
  }
}

function Crashed({ onRetry }: { onRetry(): void }): ReactElement {
  const share = useAction(shareLog);
  return (
    <Screen title={t('common.appName')}>
      <EmptyState icon="alert-circle-outline" title={t('device.crash.title')} body={t('device.crash.body')}>
        <Button kind="main" label={t('common.retry')} onPress={onRetry} />
        <Button label={t('device.crash.shareLog')} busy={share.busy} onPress={() => void share.run()} />
      </EmptyState>
    </Screen>
  );
}
