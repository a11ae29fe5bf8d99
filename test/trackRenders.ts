import {screen} from '@testing-library/react-native';

type HostProps = Record<string, unknown>;

function listHostProps(): HostProps[] {
  return screen.root.findAll(node => typeof node.type === 'string').map(node => node.props);
}

/**
 * Returns a function that lists the labels and texts of the host elements that have rendered since.
 * An element keeps its props object until its parent renders it again.
 */
export function trackRenders(): () => string[] {
  const previousProps = new Set(listHostProps());
  return () =>
    listHostProps()
      .filter(props => !previousProps.has(props))
      .flatMap(props => [props['aria-label'] ?? props.accessibilityLabel, props.children].flat(2))
      .filter(value => typeof value === 'string');
}
