import {Component} from 'react';
import {Button, NoticeScreen} from '../components';

/** Its button mounts a new navigator, which starts at Home; the store above it keeps all progress. */
export class ErrorBoundary extends Component {
  state = {hasError: false};

  static getDerivedStateFromError() {
    return {hasError: true};
  }

  render() {
    if (!this.state.hasError) {
      return this.props.children;
    }
    return (
      <NoticeScreen
        illustration="teddyBear"
        title="Oops, we got dizzy!"
        message="Your stars and your cube are safe."
        actions={
          <Button title="Home" icon="house" onPress={() => this.setState({hasError: false})} />
        }
      />
    );
  }
}
