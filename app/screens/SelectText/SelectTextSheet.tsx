import type {ReactElement} from 'react';
import {Screen} from '../../components/Screen';

export function SelectTextSheet(): ReactElement {
  return <Screen />;
}
