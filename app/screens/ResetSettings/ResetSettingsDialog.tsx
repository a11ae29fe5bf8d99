import type {ReactElement} from 'react';
import {Screen} from '../../components/Screen';

export function ResetSettingsDialog(): ReactElement {
  return <Screen />;
}
