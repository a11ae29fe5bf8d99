import type {InitialState} from '@react-navigation/native';
import type {RouteParams} from '../app/navigation/routes';

export type AppRoute = {
  [Name in keyof RouteParams]: {name: Name; params?: RouteParams[Name]};
}[keyof RouteParams];

/** Stacks the routes on the conversation list. */
export function createNavigationState(routes: AppRoute[] | undefined): InitialState | undefined {
  return routes && {routes: [{name: 'ConversationList'}, ...routes]};
}
