import { Component } from 'react';
import { contributions } from '../features';
import { ErrorState } from './States';

/** Keeps a fault in one part of a screen from taking the rest with it. */
export class Boundary extends Component {
  state = { error: null };

  static getDerivedStateFromError(error) {
    return { error };
  }

  render() {
    const { error } = this.state;
    if (error) return <ErrorState error={error} onRetry={() => this.setState({ error: null })} />;
    return this.props.children;
  }
}

/** Renders what the areas declare for a slot of src/features, handing each the other props. */
export function Slot({ name, ...props }) {
  return contributions(name).map(({ component: Part }, index) => (
    <Boundary key={index}>
      <Part {...props} />
    </Boundary>
  ));
}
