import type {ReactNode} from 'react';
import {Screen} from '../components/Screen';
import {useAppDispatch, useAppSelector} from '../redux/hooks';
import {startApp} from '../redux/thunks/startupThunks';
import {FatalErrorScreen} from '../screens/FatalError/FatalErrorScreen';

/** Renders its children once the database is open. */
export function StartupGate({children}: {children: ReactNode}): ReactNode {
  const dispatch = useAppDispatch();
  const startup = useAppSelector(state => state.session.startup);

  switch (startup) {
    case 'ready':
      return children;
    case 'pending':
      return <Screen />;
    default:
      return <FatalErrorScreen cause={startup} onRetry={() => dispatch(startApp())} />;
  }
}
