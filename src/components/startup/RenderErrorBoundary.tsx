import { Component, type PropsWithChildren } from 'react';
import { FailureScreen } from '../../screens/startup/FailureScreen';

interface State {
  hasError: boolean;
}

export class RenderErrorBoundary extends Component<PropsWithChildren, State> {
  override state: State = { hasError: false };

  static getDerivedStateFromError(): State {
    return { hasError: true };
  }

  override render() {
    return this.state.hasError ? (
      <FailureScreen
        errorCode="unexpected"
        onRetry={() => this.setState({ hasError: false })}
      />
    ) : (
      this.props.children
    );
  }
}
