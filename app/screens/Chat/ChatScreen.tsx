import type {ReactElement} from 'react';
import {Screen} from '../../components/Screen';

export function ChatScreen(): ReactElement {
  return <Screen />;
}
