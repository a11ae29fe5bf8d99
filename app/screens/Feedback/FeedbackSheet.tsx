import type {ReactElement} from 'react';
import {Screen} from '../../components/Screen';

export function FeedbackSheet(): ReactElement {
  return <Screen />;
}
