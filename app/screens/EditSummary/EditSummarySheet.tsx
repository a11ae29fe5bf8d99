import type {ReactElement} from 'react';
import {Screen} from '../../components/Screen';

export function EditSummarySheet(): ReactElement {
  return <Screen />;
}
