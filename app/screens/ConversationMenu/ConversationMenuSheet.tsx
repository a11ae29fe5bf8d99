import type {ReactElement} from 'react';
import {Screen} from '../../components/Screen';

export function ConversationMenuSheet(): ReactElement {
  return <Screen />;
}
