import type {ReactElement} from 'react';
import {Screen} from '../../components/Screen';

export function ModelsScreen(): ReactElement {
  return <Screen />;
}
