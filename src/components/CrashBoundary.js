import { Component } from 'react';
import { LoadFailure } from './Loadable';

/** @type {typeof Component<{ onCrash: (error: unknown) => void, children: React.ReactNode }>} */
const Boundary = Component;

/** Keeps one page's crash from taking the whole app with it. */
export class CrashBoundary extends Boundary {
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
