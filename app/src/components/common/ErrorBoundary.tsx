import { Component, type ReactNode } from 'react';
import { Failure } from './Loaded';

/** A fault in drawing one screen costs that screen, never the app or the round. */
export class ErrorBoundary extends Component<{ children: ReactNode }, { error: unknown }> {
  override state: { error: unknown } = { error: null };

  static getDerivedStateFromError(error: unknown): { error: unknown } {
    return { error };
  }

  override render(): ReactNode {
    const { error } = this.state;
    return error ? <Failure error={error} refetch={() => this.setState({ error: null })} /> : this.props.children;
  }
}
