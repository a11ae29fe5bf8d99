import Slider from '@react-native-community/slider';
import {fireEvent, screen} from '@testing-library/react-native';
import {renderComponent} from '../../test/renderComponent';
import {adjustSlider, getSlider} from '../../test/sliders';
import {AppText} from './AppText';
import {SliderRow} from './SliderRow';

async function renderSliderRow(props = {}) {
  const onChange = jest.fn();
  await renderComponent(
    <SliderRow
      icon="format-size"
      title="Size"
      value={16}
      range={{min: 12, max: 24, step: 2}}
      onChange={onChange}
      formatValue={value => `${value} pt`}
      renderFooter={value => <AppText>Sample at {value}</AppText>}
      {...props}
    />,
  );
  return onChange;
}

test('gives screen readers the formatted value', async () => {
  await renderSliderRow();

  expect(getSlider('Size')).toHaveAccessibilityValue({text: '16 pt'});
});

test('previews the value during a drag without reporting it', async () => {
  const onChange = await renderSliderRow();

  fireEvent(screen.UNSAFE_getByType(Slider), 'valueChange', 20);

  expect(screen.getByText('20 pt')).toBeOnTheScreen();
  expect(screen.getByText('Sample at 20')).toBeOnTheScreen();
  expect(onChange).not.toHaveBeenCalled();
});

test('reports the value when the slider is released', async () => {
  const onChange = await renderSliderRow();

  fireEvent(screen.UNSAFE_getByType(Slider), 'slidingComplete', 20);

  expect(onChange.mock.calls).toEqual([[20]]);
});

test.each([
  ['increment', 16, 18],
  ['decrement', 16, 14],
  ['increment', 24, 24],
  ['decrement', 12, 12],
])('answers the %s action at %d with %d', async (actionName, value, expectedValue) => {
  const onChange = await renderSliderRow({value});

  await adjustSlider('Size', actionName);

  expect(onChange).toHaveBeenCalledWith(expectedValue);
});

test('ignores accessibility actions while it is disabled', async () => {
  const onChange = await renderSliderRow({isDisabled: true});

  await adjustSlider('Size', 'increment');

  expect(onChange).not.toHaveBeenCalled();
});
