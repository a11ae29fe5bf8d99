import type {ReactElement} from 'react';
import {Screen} from '../../components/Screen';

export function MessageMenuSheet(): ReactElement {
  return <Screen />;
}
