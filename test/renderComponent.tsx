import {render, userEvent} from '@testing-library/react-native';
import type {ReactElement, ReactNode} from 'react';
import {Provider} from 'react-redux';
import {PreferencesProvider} from '../app/components/PreferencesProvider';
import type {RenderedApp} from './renderApp';
import {startTestStore, type TestOptions} from './testServices';

/** Renders one component with the store, theme and language, and without the navigator. */
export async function renderComponent(
  element: ReactElement,
  options?: TestOptions,
): Promise<RenderedApp> {
  const {store, ...context} = await startTestStore(options);
  function Providers({children}: {children: ReactNode}): ReactElement {
    return (
      <Provider store={store}>
        <PreferencesProvider>{children}</PreferencesProvider>
      </Provider>
    );
  }
  render(element, {wrapper: Providers});
  return {...context, user: userEvent.setup()};
}
