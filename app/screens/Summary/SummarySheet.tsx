import type {ReactElement} from 'react';
import {Screen} from '../../components/Screen';

export function SummarySheet(): ReactElement {
  return <Screen />;
}
