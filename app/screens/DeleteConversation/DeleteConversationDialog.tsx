import type {ReactElement} from 'react';
import {Screen} from '../../components/Screen';

export function DeleteConversationDialog(): ReactElement {
  return <Screen />;
}
