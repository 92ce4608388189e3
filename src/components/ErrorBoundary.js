import { Component } from 'react';
import { Button } from './Button.js';
import { Screen } from './Screen.js';
import { StateMessage } from './StateMessage.js';

/** Replaces a subtree that threw while rendering, and mounts it again on request. */
export class ErrorBoundary extends Component {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  componentDidCatch() {
    this.props.onError?.();
  }

  render() {
    if (!this.state.hasError) return this.props.children;
    const restartButton = (
      <Button variant="primary" label="Start again" onPress={() => this.setState({ hasError: false })} />
    );
    return (
      <Screen footer={restartButton}>
        <StateMessage
          icon="flash-off"
          tone="error"
          title="Something went wrong"
          message="Hoodtime hit a problem and had to stop this screen. Your saved coupons and finished passes are safe."
        />
      </Screen>
    );
  }
}
