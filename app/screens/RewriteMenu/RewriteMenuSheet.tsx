import type {ReactElement} from 'react';
import {Screen} from '../../components/Screen';

export function RewriteMenuSheet(): ReactElement {
  return <Screen />;
}
