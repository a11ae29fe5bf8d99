import type {ReactElement} from 'react';
import {Screen} from '../../components/Screen';

export function LicencesScreen(): ReactElement {
  return <Screen />;
}
