import {configure, type Matcher, screen, waitFor} from '@testing-library/dom';
import userEvent from '@testing-library/user-event';
import type {TFunction} from 'i18next';
import {createI18n} from '../../app/i18n/createI18n';
import type {Language} from '../../app/domain/language';

configure({asyncUtilTimeout: 20_000});

export interface ScenarioUser {
  t: TFunction;
  /** Waits until the control is enabled. role defaults to button. */
  press(name: string | RegExp, role?: string): Promise<void>;
  enterText(label: string, text: string): Promise<void>;
  waitForText(text: Matcher): Promise<unknown>;
}

export function createScenarioUser(language: Language): ScenarioUser {
  const user = userEvent.setup({pointerEventsCheck: 0});
  return {
    t: createI18n(language).t,
    async press(name, role = 'button') {
      const control = await waitFor(() => {
        const element = screen.getByRole(role, {name});
        if (element.ariaDisabled === 'true') {
          throw new Error(`The ${role} named ${name} is disabled`);
        }
        return element;
      });
      await user.click(control);
      // A touch leaves no focus ring.
      control.blur();
    },
    async enterText(label, text) {
      await user.click(await screen.findByLabelText(label, {selector: 'input, textarea'}));
      await user.paste(text);
    },
    waitForText: text => screen.findAllByText(text),
  };
}
