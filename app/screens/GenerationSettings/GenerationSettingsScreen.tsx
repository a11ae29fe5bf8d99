import type {ReactElement} from 'react';
import {Screen} from '../../components/Screen';

export function GenerationSettingsScreen(): ReactElement {
  return <Screen />;
}
