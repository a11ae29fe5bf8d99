import type {ReactElement} from 'react';
import {Screen} from '../../components/Screen';

export function DeleteModelDialog(): ReactElement {
  return <Screen />;
}
