import type {ReactElement} from 'react';
import {Screen} from '../../components/Screen';

export function DeleteMessageDialog(): ReactElement {
  return <Screen />;
}
