import {render, screen, userEvent} from '@testing-library/react-native';
import {App} from '../App';
import type {FakeServices} from './fakes/fakeServices';
import {type AppRoute, createNavigationState} from './navigationState';
import {
  createTestContext,
  restartServices,
  type TestContext,
  type TestOptions,
} from './testServices';

export type User = ReturnType<typeof userEvent.setup>;
export type RenderedApp = TestContext & {user: User};
export type RenderOptions = TestOptions & {routes?: AppRoute[]};

/** Renders the whole app on fake services, and waits for its first screen. */
export async function renderApp({routes, ...options}: RenderOptions = {}): Promise<RenderedApp> {
  const context = await createTestContext(options);
  render(
    <App services={context.services} initialNavigationState={createNavigationState(routes)} />,
  );
  await screen.findAllByRole('button');
  return {...context, user: userEvent.setup()};
}

export function restartApp(services: FakeServices, routes?: AppRoute[]): Promise<RenderedApp> {
  const nextServices = restartServices(services);
  screen.unmount();
  // isFirstLaunch leaves the stored settings as the previous run wrote them.
  return renderApp({services: nextServices, routes, isFirstLaunch: true});
}
