import {act, fireEventAsync, screen, waitFor} from '@testing-library/react-native';
import {
  chooseChatAction,
  emitTokens,
  pressButton,
  renderChat,
  startReply,
} from '../../../test/renderChat';
import {createHistory} from '../../../test/sampleText';
import {adjustSlider} from '../../../test/sliders';
import {fillDiskAfterBatches} from '../../../test/sqlFaults';
import {findSummary} from '../../database/summaryRepository';

const MESSAGES = createHistory(10, 30);
const SUMMARY = 'They plan a trip.';

async function openSheet(options) {
  const app = await renderChat({chat: {messages: MESSAGES}, ...options});
  await chooseChatAction(app.user, 'Summarise');
  return app;
}

async function startSummary(options) {
  const app = await openSheet(options);
  app.engine.options.isManual = true;
  await pressButton(app.user, 'Summarise');
  await emitTokens(app.engine, [SUMMARY]);
  return app;
}

async function finishSummary() {
  const app = await startSummary();
  await act(() => app.engine.finishCompletion());
  await screen.findByText('The summary is ready');
  return app;
}

function renderSummarisedChat(content = SUMMARY) {
  return renderChat({chat: {messages: MESSAGES, summary: {content, messageCount: 6}}});
}

async function editSummaryText(text) {
  const app = await renderSummarisedChat();
  await pressButton(app.user, 'Edit summary');
  await fireEventAsync.changeText(screen.getByLabelText('Summary'), text);
  return app;
}

function getPercentage(name) {
  return screen.getByRole('progressbar', {name}).props['aria-valuenow'];
}

describe('choice', () => {
  test('includes all but the last four turns by default', async () => {
    await openSheet();

    expect(await screen.findByText('6 of 10')).toBeOnTheScreen();
    expect(
      await screen.findByText(/^The last 4 stay word for word. Frees about \d+ tokens/),
    ).toBeOnTheScreen();
  });

  test('summarises the chosen number of turns', async () => {
    const {user} = await openSheet();
    await screen.findByText('6 of 10');
    await adjustSlider('Oldest turns to include', 'increment');
    await pressButton(user, 'Summarise');

    await pressButton(user, 'Use summary');

    expect(await screen.findByText(/^8 earlier turns summarised/)).toBeOnTheScreen();
  });

  test('says why a chat with one exchange cannot be summarised', async () => {
    await openSheet({chat: {messages: ['Hej', 'Hej med dig']}});

    expect(await screen.findByText('Nothing to summarise yet')).toBeOnTheScreen();
  });

  test('waits for a running reply', async () => {
    const app = await renderChat({chat: {messages: MESSAGES}});
    await startReply(app, 'Havet');

    await chooseChatAction(app.user, 'Summarise');

    expect(await screen.findByText('A reply is being written')).toBeOnTheScreen();
    expect(screen.getByRole('button', {name: 'Summarise'})).toBeDisabled();
  });
});

describe('generation', () => {
  test('streams the text while "Show while generating" is on', async () => {
    await startSummary();

    expect(await screen.findByText(SUMMARY)).toBeOnTheScreen();
  });

  test('shows progress instead of the text while it is off', async () => {
    const {user} = await startSummary();
    await screen.findByText(SUMMARY);

    await user.press(screen.getByRole('switch', {name: 'Show while generating'}));

    expect(screen.getByRole('progressbar', {name: 'Summarising…'})).toBeOnTheScreen();
    expect(screen.queryByText(SUMMARY)).not.toBeOnTheScreen();
  });

  test('counts the passes over a history that exceeds the context', async () => {
    await startSummary({chat: {messages: createHistory(30, 30)}, settings: {contextSize: 512}});

    await screen.findByText(SUMMARY);
    expect(screen.getByText(/^Summarising, part 1 of \d+…/)).toBeOnTheScreen();
  });

  test('Cancel stops the engine', async () => {
    const {engine, user} = await startSummary();
    await screen.findByText(SUMMARY);
    const completion = await engine.waitForCompletion();

    await pressButton(user, 'Cancel');

    await waitFor(() => expect(completion.isRunning).toBe(false));
  });

  test.each([
    ['The summary failed', engine => engine.failNextCompletion()],
    ['The summary came out empty', engine => engine.queueReply(' ')],
    ['The summary would free no room', engine => engine.queueReply(SUMMARY.repeat(5))],
  ])('can start again after "%s"', async (title, scriptEngine) => {
    const {engine, user} = await openSheet({chat: {messages: ['A', 'B', 'C', 'D']}});
    scriptEngine(engine);

    await pressButton(user, 'Summarise');

    expect(await screen.findByText(title)).toBeOnTheScreen();
    expect(screen.getByRole('button', {name: 'Summarise'})).toBeEnabled();
  });
});

describe('proposal', () => {
  test('shows the meter before and after', async () => {
    await finishSummary();

    expect(getPercentage('With the summary')).toBeLessThan(getPercentage('Now'));
  });

  test('is gone after Discard', async () => {
    const {user} = await finishSummary();
    await pressButton(user, 'Discard');

    await chooseChatAction(user, 'Summarise');

    expect(await screen.findByText('6 of 10')).toBeOnTheScreen();
  });

  test('stays open when it cannot be stored', async () => {
    const {sqlDriver, user} = await finishSummary();
    fillDiskAfterBatches(sqlDriver, 0);

    await pressButton(user, 'Use summary');

    await screen.findByText(/the phone is full/);
    expect(screen.getByRole('button', {name: 'Use summary'})).toBeEnabled();
  });
});

describe('in the chat', () => {
  test('Show reveals the summarised turns', async () => {
    const {user} = await renderSummarisedChat();

    await pressButton(user, '6 earlier turns summarised · Show');

    expect(await screen.findByText(MESSAGES[4])).toBeOnTheScreen();
  });

  test('Hide collapses them again', async () => {
    const {user} = await renderSummarisedChat();
    await pressButton(user, /Show$/);

    await pressButton(user, /Hide$/);

    await screen.findByRole('button', {name: /Show$/});
    expect(screen.queryByText(MESSAGES[4])).not.toBeOnTheScreen();
  });

  test('shows the end of a long summary only after "Read more"', async () => {
    const {user} = await renderSummarisedChat(`${'They plan a trip. '.repeat(30)}The end.`);
    await screen.findByRole('button', {name: 'Read more'});
    expect(screen.queryByText(/The end\./)).not.toBeOnTheScreen();

    await pressButton(user, 'Read more');

    expect(screen.getByText(/The end\./)).toBeOnTheScreen();
  });
});

describe('editing', () => {
  test('shows the saved text in the card', async () => {
    const {user} = await editSummaryText('They stay at home.');

    await pressButton(user, 'Save');

    expect(await screen.findByText('They stay at home.')).toBeOnTheScreen();
  });

  test.each([
    ['Write something, or remove the summary.', ' '],
    ['Use at most 5,000 characters.', 'a'.repeat(5001)],
  ])('disables Save with "%s"', async (errorText, text) => {
    await editSummaryText(text);

    expect(screen.getByText(errorText)).toBeOnTheScreen();
    expect(screen.getByRole('button', {name: 'Save'})).toBeDisabled();
  });

  test('asks before closing with changes', async () => {
    const {user} = await editSummaryText('They stay at home.');

    await pressButton(user, 'Close');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
    expect(screen.getByLabelText('Summary')).toHaveDisplayValue('They stay at home.');
  });

  test('keeps the stored text when the changes are discarded', async () => {
    const {user} = await editSummaryText('They stay at home.');
    await pressButton(user, 'Close');

    await pressButton(user, 'Discard');

    expect(await screen.findByText(SUMMARY)).toBeOnTheScreen();
  });

  test('removing the summary returns to the chat with its turns restored', async () => {
    const {database, user} = await editSummaryText('They stay at home.');
    await pressButton(user, 'Remove');

    await pressButton(user, 'Remove');

    expect(await screen.findByText(MESSAGES[4])).toBeOnTheScreen();
    expect(await findSummary(database, 'chat')).toBeNull();
  });
});
