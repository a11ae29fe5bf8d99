import type {ReactElement} from 'react';
import {Screen} from '../../components/Screen';

export function RenameConversationDialog(): ReactElement {
  return <Screen />;
}
