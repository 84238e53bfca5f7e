import { Component } from 'react';
import { LoadFailure, Screen } from '../components/common';

/** Keeps a fault in one screen from blanking the app, so that the rest works and the queue goes on sending. */
class ScreenGuard extends Component {
  state = { failed: false };

  static getDerivedStateFromError() {
    return { failed: true };
  }

  render() {
    if (!this.state.failed) return this.props.children;
    return (
      <Screen centered>
        <LoadFailure onRetry={() => this.setState({ failed: false })} />
      </Screen>
    );
  }
}

export const guardScreen = ({ children }) => <ScreenGuard>{children}</ScreenGuard>;
