import { t } from '@lingui/core/macro';
import { Component, type ReactElement, type ReactNode } from 'react';

import { Button } from '@/components/button';
import { IconHalo } from '@/components/icon-halo';
import { Intro } from '@/components/intro';
import { Spacer } from '@/components/layout';
import { Screen } from '@/components/screen';
import { ScrollBody } from '@/components/scrolling';
import type { CrashReporter } from '@/services/platform/crash-reporter';

function RetryScreen({ onRetry }: { onRetry: () => void }): ReactElement {
  return (
    <Screen>
      <ScrollBody>
        <Spacer />
        <Intro
          artwork={<IconHalo icon="leaf" />}
          title={t`Something went wrong`}
          message={t`Sorry about that. Everything you've saved is still here.`}
        />
        <Button label={t`Try again`} onPress={onRetry} />
        <Spacer />
      </ScrollBody>
    </Screen>
  );
}

interface ErrorBoundaryProps {
  crashReporter: CrashReporter;
  children: ReactNode;
}

interface ErrorBoundaryState {
  hasError: boolean;
}

/** Reports a render error and offers to mount `children` again. Sync and the outbox keep running. */
export class ErrorBoundary extends Component<ErrorBoundaryProps, ErrorBoundaryState> {
  state = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  componentDidCatch(error: unknown): void {
    this.props.crashReporter.reportError(error);
  }

  render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return <RetryScreen onRetry={() => this.setState({ hasError: false })} />;
  }
}
