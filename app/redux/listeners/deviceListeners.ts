import type {RootState, StartListening} from '../types';

/** Work that the phone's auto-lock would interrupt. */
function selectHasLongWork({backup, engine, generation, models}: RootState): boolean {
  return (
    engine.status.kind === 'copying' ||
    engine.status.kind === 'loading' ||
    generation.active !== null ||
    backup.progress !== null ||
    models.importStatus.type === 'copying' ||
    models.items.some(model => model.state === 'downloading')
  );
}

export function addDeviceListeners(startListening: StartListening): void {
  startListening({
    predicate: (_action, state, previousState) =>
      selectHasLongWork(state) !== selectHasLongWork(previousState),
    effect: (_action, {getState, extra}) =>
      extra.device.setKeepAwake(selectHasLongWork(getState())),
  });

  startListening({
    predicate: (_action, state, previousState) =>
      state.settings.themeMode !== previousState.settings.themeMode,
    effect: (_action, {getState, extra}) =>
      extra.device.setThemeMode(getState().settings.themeMode),
  });
}
