import { Component, type ReactNode } from 'react';

import { CrashScreen } from '@/components/crashes/crash-screen';
import { useServices } from '@/hooks/use-services';

type Props = { onError: (error: unknown) => void; children: ReactNode };
type State = { hasError: boolean; hasRetried: boolean };

class ErrorCatcher extends Component<Props, State> {
  state: State = { hasError: false, hasRetried: false };

  static getDerivedStateFromError(): Partial<State> {
    return { hasError: true };
  }

  componentDidCatch(error: unknown): void {
    this.props.onError(error);
  }

  render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return (
      <CrashScreen
        isRepeated={this.state.hasRetried}
        onRetry={() => this.setState({ hasError: false, hasRetried: true })}
      />
    );
  }
}

/** Reports an error thrown while rendering `children`, and shows `CrashScreen` instead of them. */
export function ErrorBoundary({ children }: { children: ReactNode }): ReactNode {
  return <ErrorCatcher onError={useServices().reportError}>{children}</ErrorCatcher>;
}
