import type {ReactElement} from 'react';
import {Screen} from '../../components/Screen';

export function ModelDetailScreen(): ReactElement {
  return <Screen />;
}
