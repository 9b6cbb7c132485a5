import React from 'react';
import { LoadFailure } from './Loadable';

/**
 * Keeps one page's crash from taking the whole app with it.
 * @extends {React.Component<{ onCrash: (error: unknown) => void, children: React.ReactNode }, { hasCrashed: boolean }>}
 */
export class CrashBoundary extends React.Component {
  state = { hasCrashed: false };

  static getDerivedStateFromError() {
    return { hasCrashed: true };
  }

  /** @param {unknown} error */
  componentDidCatch(error) {
    this.props.onCrash(error);
  }

  render() {
    if (!this.state.hasCrashed) return this.props.children;
    return (
      <LoadFailure
        error={{ message: 'Something went wrong on this page.' }}
        onRetry={() => this.setState({ hasCrashed: false })}
      />
    );
  }
}
