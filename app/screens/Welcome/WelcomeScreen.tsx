import type {ReactElement} from 'react';
import {Button} from '../../components/Button';
import {Screen} from '../../components/Screen';
import {useAppDispatch} from '../../redux/hooks';
import {changeSettings} from '../../redux/thunks/settingsThunks';

export function WelcomeScreen(): ReactElement {
  const dispatch = useAppDispatch();
  return (
    <Screen>
      <Button
        label="Get started"
        onPress={() => dispatch(changeSettings({disclaimerSeen: true}))}
      />
    </Screen>
  );
}
