import type {ReactElement} from 'react';
import {Screen} from '../../components/Screen';

export function LanguageMenuSheet(): ReactElement {
  return <Screen />;
}
