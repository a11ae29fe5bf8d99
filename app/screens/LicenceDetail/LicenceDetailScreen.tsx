import type {ReactElement} from 'react';
import {Screen} from '../../components/Screen';

export function LicenceDetailScreen(): ReactElement {
  return <Screen />;
}
