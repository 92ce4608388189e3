import { Component } from 'react';

const MAX_RETRY_COUNT = 2;

/** Mounts `children` again after they throw. Beyond MAX_RETRY_COUNT, the error goes to the next boundary. */
export class RetryBoundary extends Component {
  state = { error: null, retryCount: 0 };

  static getDerivedStateFromError(error) {
    return { error };
  }

  componentDidCatch() {
    this.setState(({ retryCount }) => ({ error: null, retryCount: retryCount + 1 }));
  }

  render() {
    const { error, retryCount } = this.state;
    if (error && retryCount >= MAX_RETRY_COUNT) throw error;
    return error ? null : this.props.children;
  }
}
