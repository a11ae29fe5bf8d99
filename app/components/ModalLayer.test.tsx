import {act, fireEvent, screen} from '@testing-library/react-native';
import {Keyboard} from 'react-native';
import {GestureDetector, State} from 'react-native-gesture-handler';
import {fireGestureHandler} from 'react-native-gesture-handler/jest-utils';
import {renderApp} from '../../test/renderApp';
import {ModalLayer} from './ModalLayer';

const SHEET = {
  component: 'Sheet',
  routeName: 'LanguageMenu',
  title: 'Language',
  closeLabel: 'Close',
};
const DIALOG = {
  component: 'Dialog',
  routeName: 'ResetSettings',
  title: 'Reset all settings?',
  closeLabel: 'Cancel',
};

function renderOverAbout(routeName) {
  return renderApp({routes: [{name: 'About'}, {name: routeName}]});
}

function queryHeading(name) {
  return screen.queryByRole('heading', {name});
}

function getBackdrop() {
  return screen.UNSAFE_getByType(ModalLayer).findByProps({accessible: false, focusable: false});
}

describe.each([SHEET, DIALOG])('$component', ({routeName, title, closeLabel}) => {
  test('hides the screen behind it from screen readers', async () => {
    await renderOverAbout(routeName);

    expect(queryHeading(title)).toBeOnTheScreen();
    expect(queryHeading('About Passiar')).toBeNull();
  });

  test(`closes with its ${closeLabel} button`, async () => {
    const {user} = await renderOverAbout(routeName);

    await user.press(screen.getByRole('button', {name: closeLabel}));

    expect(queryHeading(title)).toBeNull();
  });

  test('closes with the escape gesture of a screen reader', async () => {
    await renderOverAbout(routeName);

    fireEvent(queryHeading(title), 'accessibilityEscape');

    expect(queryHeading(title)).toBeNull();
  });

  test('closes only itself when the backdrop is pressed twice', async () => {
    await renderOverAbout(routeName);
    const {onPress} = getBackdrop().props;

    act(() => {
      onPress();
      onPress();
    });

    expect(queryHeading('About Passiar')).toBeOnTheScreen();
  });

  test('closes the keyboard of the screen behind it', async () => {
    const dismissSpy = jest.spyOn(Keyboard, 'dismiss').mockClear();

    await renderOverAbout(routeName);

    expect(dismissSpy).toHaveBeenCalled();
  });
});

describe('dragging a Sheet', () => {
  async function dragSheet(movement) {
    const {gesture} = screen.UNSAFE_getByType(ModalLayer).findByType(GestureDetector).props;
    await act(async () => fireGestureHandler(gesture, [{state: State.END, ...movement}]));
  }

  test.each([
    ['a long drag', {translationY: 200, velocityY: 0}],
    ['a fast drag', {translationY: 20, velocityY: 1500}],
  ])('closes it after %s', async (_, movement) => {
    await renderOverAbout(SHEET.routeName);

    await dragSheet(movement);

    expect(queryHeading(SHEET.title)).toBeNull();
  });

  test('keeps it open after a short, slow drag', async () => {
    await renderOverAbout(SHEET.routeName);

    await dragSheet({translationY: 20, velocityY: 0});

    expect(queryHeading(SHEET.title)).toBeOnTheScreen();
  });
});
