import { Component, type PropsWithChildren } from 'react';

import { EmptyState } from './EmptyState';
import { Screen } from './Screen';
import { ScrollBody } from './ScrollBody';

/** The stores live above the boundary, so inputs and drafts survive a render error. */
export class ErrorBoundary extends Component<PropsWithChildren, { hasError: boolean }> {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  render() {
    if (!this.state.hasError) {
      return this.props.children;
    }
    return (
      <Screen>
        <ScrollBody>
          <EmptyState
            icon="warning"
            title="Something went wrong"
            message="This screen could not be shown. Your journal, drafts and stars are safe."
            action={{ label: 'Back to Home', onPress: () => this.setState({ hasError: false }) }}
          />
        </ScrollBody>
      </Screen>
    );
  }
}
