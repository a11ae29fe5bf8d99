import type {ReactElement} from 'react';
import {Button} from '../../../components/Button';
import {StateView} from '../../../components/StateView';
import {useAnnouncement} from '../../../hooks/useAnnouncement';
import {type LoadFailureProps, useLoadFailureContent} from './useLoadFailureContent';

/** Fills a chat that has no messages. */
export function LoadFailureState(props: LoadFailureProps): ReactElement {
  const {icon, title, description, actions} = useLoadFailureContent(props);
  useAnnouncement(title);
  return (
    <StateView icon={icon} tone="error" title={title} description={description}>
      {actions.map((action, index) => (
        <Button key={action.label} variant={index === 0 ? 'primary' : 'tinted'} {...action} />
      ))}
    </StateView>
  );
}
