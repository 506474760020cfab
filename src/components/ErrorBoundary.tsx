import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {Component, type PropsWithChildren} from 'react';

import {Button} from './Button';
import {ScreenBackground} from './ScreenLayout';
import {StatusView} from './StatusView';

/** Replaces its children after a render error, and remounts them on request. */
export class ErrorBoundary extends Component<
  PropsWithChildren,
  {hasError: boolean}
> {
  state = {hasError: false};

  static getDerivedStateFromError() {
    return {hasError: true};
  }

  render() {
    if (!this.state.hasError) {
      return this.props.children;
    }
    return (
      <ScreenBackground>
        <StatusView
          icon={TriangleAlert}
          tone="error"
          title="Something went wrong"
          message="This screen stopped working. Everything you saved is still here."
          footer={
            <Button
              label="Back to Worlds"
              onPress={() => this.setState({hasError: false})}
            />
          }
        />
      </ScreenBackground>
    );
  }
}
