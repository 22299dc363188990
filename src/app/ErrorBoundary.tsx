import { Component, type ReactNode } from 'react';

import { FailureScreen } from '../screens/failure/FailureScreen';

interface State {
  hasCrashed: boolean;
}

export class ErrorBoundary extends Component<{ children: ReactNode }, State> {
  state: State = { hasCrashed: false };

  static getDerivedStateFromError(): State {
    return { hasCrashed: true };
  }

  render(): ReactNode {
    return this.state.hasCrashed ? (
      <FailureScreen failure="crash" onRetry={() => this.setState({ hasCrashed: false })} />
    ) : (
      this.props.children
    );
  }
}
