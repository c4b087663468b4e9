import {Component, type PropsWithChildren, type ReactNode} from 'react';
import {Card} from '../cards/Card';
import {Button} from '../controls/Button';
import {Screen} from '../frame/Screen';
import {EmptyState} from './EmptyState';

interface ErrorBoundaryProps extends PropsWithChildren {
  /** Leads away from the broken screen. */
  onLeave: () => void;
}

interface ErrorBoundaryState {
  failed: boolean;
}

/** Keeps an error inside the screen that threw it. */
export class ErrorBoundary extends Component<
  ErrorBoundaryProps,
  ErrorBoundaryState
> {
  override state = {failed: false};

  static getDerivedStateFromError(): ErrorBoundaryState {
    return {failed: true};
  }

  override render(): ReactNode {
    if (!this.state.failed) {
      return this.props.children;
    }
    return (
      <Screen title="Sorry">
        <Card>
          <EmptyState
            icon="alert-circle-outline"
            title="This screen could not be shown"
            message="Your saved times are safe, and a running session keeps recording.">
            <Button
              label="Try again"
              onPress={() => this.setState({failed: false})}
            />
            <Button
              variant="outline"
              label="Go back"
              onPress={this.props.onLeave}
            />
          </EmptyState>
        </Card>
      </Screen>
    );
  }
}
