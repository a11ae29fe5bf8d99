import type {ReactElement} from 'react';
import {Screen} from '../../components/Screen';

export function ChatMenuSheet(): ReactElement {
  return <Screen />;
}
