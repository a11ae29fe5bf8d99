import type {ReactElement} from 'react';
import {Screen} from '../../components/Screen';

export function ConfirmFeedbackDialog(): ReactElement {
  return <Screen />;
}
