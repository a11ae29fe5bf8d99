import {act, screen} from '@testing-library/react-native';
import {renderApp, restartApp} from '../../../test/renderApp';
import {seedInterruptedLoad} from '../../../test/seedInterruptedLoad';
import {adjustSlider, getSlider} from '../../../test/sliders';
import {createTestContext, createTestServices} from '../../../test/testServices';
import {DARK_COLORS} from '../../theme/colors';

const ROUTES = [{name: 'Settings'}];

function renderSettings(settings = {}, options = {}) {
  return renderApp({routes: ROUTES, settings, ...options});
}

function getButton(name) {
  return screen.getByRole('button', {name});
}

describe('links', () => {
  test.each(['Models', 'Generation', 'Back up and restore', 'About Passiar'])(
    'opens %s',
    async name => {
      const {user} = await renderSettings();

      await user.press(getButton(name));

      expect(await screen.findByRole('heading', {name})).toBeOnTheScreen();
    },
  );

  test('names the active model', async () => {
    await renderSettings();

    expect(screen.getByText('Demo model is active')).toBeOnTheScreen();
  });

  test('says so when the build has no model', async () => {
    const services = createTestServices();
    services.bundledModel.manifest = null;

    await renderSettings({}, {services});

    expect(screen.getByText('No model is installed')).toBeOnTheScreen();
  });
});

describe('reading', () => {
  test('shows the sample at the chosen text size', async () => {
    await renderSettings();

    await adjustSlider('Text size', 'increment');

    expect(screen.getByText('Replies will look like this.')).toHaveStyle({fontSize: 17});
  });

  test('applies the chosen theme', async () => {
    const {user} = await renderSettings();

    await user.press(screen.getByRole('tab', {name: 'Dark'}));

    expect(screen.getByRole('heading', {name: 'Settings'})).toHaveStyle({color: DARK_COLORS.text});
  });

  test('applies the chosen language', async () => {
    const {user} = await renderSettings();
    await user.press(getButton('Language'));

    await user.press(screen.getByRole('radio', {name: 'Dansk'}));

    expect(screen.getByRole('heading', {name: 'Indstillinger'})).toBeOnTheScreen();
  });
});

describe('context size', () => {
  test('has no experimental label at 4,096', async () => {
    await renderSettings({contextSize: 4096});

    expect(screen.queryByText('experimental')).toBeNull();
  });

  test('has the experimental label above 4,096', async () => {
    await renderSettings({contextSize: 4096});

    await adjustSlider('Context size', 'increment');

    expect(screen.getByText('experimental')).toBeOnTheScreen();
  });

  test('keeps its value after a restart', async () => {
    const {services} = await renderSettings({contextSize: 6144});
    await adjustSlider('Context size', 'increment');

    await restartApp(services, ROUTES);

    expect(getSlider('Context size')).toHaveAccessibilityValue({text: '8,192'});
  });

  test('suggests a smaller size on a phone with 4 GB', async () => {
    const services = createTestServices();
    services.memory.totalBytes = 4 * 2 ** 30;

    await renderSettings({}, {services});

    expect(screen.getByText(/We suggest 1,536 for this phone/)).toBeOnTheScreen();
  });

  test('warns about a size that does not fit in memory', async () => {
    await renderSettings({contextSize: 16384});

    expect(screen.getByText(/needs about 8.2 GB of memory/)).toBeOnTheScreen();
  });

  test('replaces a size that does not fit with the suggestion in one press', async () => {
    const {user} = await renderSettings({contextSize: 16384});

    await user.press(getButton('Use 4,096 tokens'));

    expect(getSlider('Context size')).toHaveAccessibilityValue({text: '4,096'});
  });
});

describe('engine limits', () => {
  async function renderAfterMemoryWarning() {
    const app = await renderSettings({contextSize: 4096});
    await act(async () => app.memory.emitWarning());
    return app;
  }

  test('states the lowered context beside the stored size after a memory warning', async () => {
    await renderAfterMemoryWarning();

    expect(screen.getByText(/The context is 2,048 tokens until/)).toBeOnTheScreen();
    expect(getSlider('Context size')).toHaveAccessibilityValue({text: '4,096'});
  });

  test('restores the stored context on request', async () => {
    const {user} = await renderAfterMemoryWarning();

    await user.press(getButton('Restore'));

    expect(screen.queryByText(/The context is 2,048 tokens until/)).toBeNull();
  });

  test('states the safer parameters after a load ended the process', async () => {
    const {services, database} = await createTestContext({});
    await seedInterruptedLoad(database, 4096);

    await renderSettings({}, {services});

    expect(screen.getByText(/without the GPU, with a context of 2,048/)).toBeOnTheScreen();
  });
});

describe('reply length', () => {
  test('states the cap when it exceeds half of the context', async () => {
    await renderSettings({contextSize: 512, maxNewTokens: 2048});

    expect(screen.getByText(/Replies stop at 256 tokens/)).toBeOnTheScreen();
  });

  test('states no cap when it equals half of the context', async () => {
    await renderSettings({contextSize: 4096, maxNewTokens: 2048});

    expect(screen.queryByText(/Replies stop at/)).toBeNull();
  });
});

describe('generation', () => {
  test.each([
    ['Temperature', '0.65'],
    ['Top-p', '0.95'],
    ['Top-k', '41'],
    ['Repeat penalty', '1.11'],
  ])('raises %s by one step to %s', async (name, expectedText) => {
    await renderApp({routes: [{name: 'GenerationSettings'}]});

    await adjustSlider(name, 'increment');

    expect(getSlider(name)).toHaveAccessibilityValue({text: expectedText});
  });
});

describe('reset', () => {
  async function openResetDialog() {
    const {user} = await renderSettings(
      {textSize: 22},
      {conversations: [{title: 'Havet', messages: ['Hej']}]},
    );
    await user.press(getButton('Reset to defaults'));
    return user;
  }

  test('restores the defaults after the confirmation', async () => {
    const user = await openResetDialog();

    await user.press(getButton('Reset'));

    expect(getSlider('Text size')).toHaveAccessibilityValue({text: '16 pt'});
  });

  test('changes nothing when it is cancelled', async () => {
    const user = await openResetDialog();

    await user.press(getButton('Cancel'));

    expect(getSlider('Text size')).toHaveAccessibilityValue({text: '22 pt'});
  });

  test('keeps the conversations', async () => {
    const user = await openResetDialog();
    await user.press(getButton('Reset'));

    await user.press(getButton('Back'));

    expect(await screen.findByText('Havet')).toBeOnTheScreen();
  });
});
