import type {ReactElement} from 'react';
import {Screen} from '../../components/Screen';

export function RemoveSummaryDialog(): ReactElement {
  return <Screen />;
}
