import type {ReactElement} from 'react';
import {Screen} from '../../components/Screen';

export function NetworkActivityScreen(): ReactElement {
  return <Screen />;
}
