import { Component } from 'react';
import AppShell from './AppShell';
import FailureNotice from './FailureNotice';

class ErrorBoundary extends Component {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  render() {
    if (!this.state.hasError) return this.props.children;
    return (
      <AppShell>
        <FailureNotice
          title="Something went wrong"
          hint="Restart to pick up where you left off. You can export a copy of your progress first."
        />
      </AppShell>
    );
  }
}

export default ErrorBoundary;
