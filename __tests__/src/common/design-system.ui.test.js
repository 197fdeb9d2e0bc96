import { useState } from 'react';
import { DeviceEventEmitter } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import {
  act,
  fireEvent,
  render,
  screen,
  userEvent,
} from '@testing-library/react-native';
import { AppErrorBoundary } from '../../../src/common/app-error-boundary.js';
import { Button } from '../../../src/common/button.js';
import { ColorPicker } from '../../../src/common/color-picker.js';
import { KeyboardSafeView } from '../../../src/common/keyboard-safe-view.js';
import { OverlayProvider } from '../../../src/common/overlay-host.js';
import { SwitchRow } from '../../../src/common/row.js';
import { ServicesProvider } from '../../../src/common/services-context.js';
import { Stepper } from '../../../src/common/stepper.js';
import { Text } from '../../../src/common/text.js';
import { useOverlays } from '../../../src/common/use-overlays.js';
import { getButton } from '../../../test/buttons.js';
import { createFakeDeviceServices } from '../../../test/fake-device-services.js';

jest.useFakeTimers();

async function renderComponent(element) {
  const services = createFakeDeviceServices();
  await render(
    <GestureHandlerRootView>
      <ServicesProvider services={services}>
        <OverlayProvider>{element}</OverlayProvider>
      </ServicesProvider>
    </GestureHandlerRootView>,
  );
  return { services, user: userEvent.setup() };
}

describe('Stepper', () => {
  test('reports a step with haptic feedback', async () => {
    const onStep = jest.fn();
    const { user, services } = await renderComponent(
      <Stepper label="Nuts" value={4} onStep={onStep} />,
    );

    await user.press(getButton('Decrease Nuts'));

    expect(onStep.mock.calls).toEqual([[-1]]);
    expect(services.haptics.trigger).toHaveBeenCalledWith('selection');
  });

  test('disables the decrease button at the minimum', async () => {
    await renderComponent(<Stepper label="Nuts" value={0} />);

    expect(getButton('Decrease Nuts')).toBeDisabled();
  });

  test('repeats up to the maximum during a long press and reports one step', async () => {
    const onStep = jest.fn();
    await renderComponent(
      <Stepper label="Nuts" value={4} max={7} onStep={onStep} />,
    );

    await fireEvent(getButton('Increase Nuts'), 'longPress');
    for (let repeatCount = 0; repeatCount < 5; repeatCount++) {
      await act(() => jest.runOnlyPendingTimers());
    }
    await fireEvent(getButton('Increase Nuts'), 'pressOut');

    expect(onStep.mock.calls).toEqual([[3]]);
  });

  test('accepts a typed count', async () => {
    const onChange = jest.fn();
    const { user } = await renderComponent(
      <Stepper label="Nuts" value={4} onChange={onChange} />,
    );

    await user.press(getButton('Nuts: 4'));
    await user.paste(screen.getByLabelText('Count'), '1,200');
    await user.press(getButton('Set'));

    expect(onChange.mock.calls).toEqual([[1200]]);
  });

  test.each(['', '2.5', '13', 'many'])(
    'refuses the typed count %j',
    async text => {
      const { user } = await renderComponent(
        <Stepper label="Rows" value={4} min={1} max={12} />,
      );

      await user.press(getButton('Rows: 4'));
      await user.paste(screen.getByLabelText('Count'), text);
      await user.press(getButton('Set'));

      expect(screen.getByRole('alert')).toHaveTextContent(
        'Enter a whole number from 1 to 12.',
      );
    },
  );
});

describe('prompt dialog', () => {
  async function openPrompt(text) {
    const { user } = await renderComponent(<Stepper label="Nuts" value={4} />);
    await user.press(getButton('Nuts: 4'));
    await user.paste(screen.getByLabelText('Count'), text);
    return user;
  }

  test('closes on a dismissal when the text is unchanged', async () => {
    const user = await openPrompt('4');

    await user.press(getButton('Dismiss'));

    expect(getButton('Nuts: 4')).toBeOnTheScreen();
  });

  test('discards changed text after a confirmation', async () => {
    const user = await openPrompt('250');

    await user.press(getButton('Dismiss'));
    await user.press(getButton('Discard'));

    expect(getButton('Nuts: 4')).toBeOnTheScreen();
  });
});

describe('confirmation dialog', () => {
  function DeleteButton({ onResult }) {
    const { showConfirmation } = useOverlays();
    return (
      <Button
        label="Delete"
        onPress={() => {
          showConfirmation({ title: 'Delete it?', confirmLabel: 'Yes' }).then(
            onResult,
          );
        }}
      />
    );
  }

  test('hides the screen behind it from screen readers', async () => {
    const { user } = await renderComponent(<DeleteButton />);

    await user.press(getButton('Delete'));

    expect(screen.queryByRole('button', { name: 'Delete' })).toBeNull();
  });

  test('treats Android Back as a cancellation', async () => {
    const onResult = jest.fn();
    const { user, services } = await renderComponent(
      <DeleteButton onResult={onResult} />,
    );
    await user.press(getButton('Delete'));

    await act(() => services.simulate.pressBack());

    expect(onResult).toHaveBeenCalledWith(false);
    expect(screen.queryByText('Delete it?')).toBeNull();
  });
});

describe('KeyboardSafeView', () => {
  function emitKeyboardEvent(eventName) {
    return act(() =>
      DeviceEventEmitter.emit(eventName, { endCoordinates: { screenY: 500 } }),
    );
  }

  async function renderView() {
    await render(<KeyboardSafeView testID="view" />);
    const view = screen.getByTestId('view');
    await fireEvent(view, 'layout', {
      nativeEvent: { layout: { height: 800 } },
    });
    return view;
  }

  afterEach(() => emitKeyboardEvent('keyboardDidHide'));

  test.each(['keyboardWillShow', 'keyboardDidShow'])(
    'ends above the keyboard after %s',
    async eventName => {
      const view = await renderView();

      await emitKeyboardEvent(eventName);

      expect(view).toHaveStyle({ paddingBottom: 300 });
    },
  );

  test('ends above a keyboard that was open before it mounted', async () => {
    await emitKeyboardEvent('keyboardDidShow');

    expect(await renderView()).toHaveStyle({ paddingBottom: 300 });
  });

  test('takes the full height again when the keyboard hides', async () => {
    const view = await renderView();
    await emitKeyboardEvent('keyboardDidShow');

    await emitKeyboardEvent('keyboardDidHide');

    expect(view).toHaveStyle({ paddingBottom: 0 });
  });
});

describe('ColorPicker', () => {
  function StatefulColorPicker(props) {
    const [color, setColor] = useState('#e5604d');
    return (
      <ColorPicker
        value={color}
        onChange={setColor}
        recentColors={[]}
        {...props}
      />
    );
  }

  test('clears the color on a press of the selected swatch', async () => {
    const { user } = await renderComponent(<StatefulColorPicker isClearable />);

    await user.press(screen.getByRole('radio', { name: 'Red', checked: true }));

    expect(screen.queryByRole('radio', { checked: true })).toBeNull();
  });

  test('moves a reused color to the front of the recent colors', async () => {
    const onRecentColorsChange = jest.fn();
    const { user } = await renderComponent(
      <StatefulColorPicker
        recentColors={['#111111', '#222222']}
        onRecentColorsChange={onRecentColorsChange}
      />,
    );

    await user.press(screen.getByRole('radio', { name: 'Custom color' }));
    await user.press(
      screen.getByRole('radio', { name: 'Recent color #222222' }),
    );

    expect(onRecentColorsChange).toHaveBeenCalledWith(['#222222', '#111111']);
  });
});

test('AppErrorBoundary renders its children again on "Try again"', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation();
  let shouldThrow = true;
  function Content() {
    if (shouldThrow) {
      throw new Error('Render failed');
    }
    return <Text>Recovered</Text>;
  }
  const { user } = await renderComponent(
    <AppErrorBoundary>
      <Content />
    </AppErrorBoundary>,
  );
  consoleError.mockRestore();

  shouldThrow = false;
  await user.press(getButton('Try again'));

  expect(screen.getByText('Recovered')).toBeOnTheScreen();
});

test('the text of a SwitchRow toggles its switch', async () => {
  const onValueChange = jest.fn();
  const { user } = await renderComponent(
    <SwitchRow title="Alerts" value={false} onValueChange={onValueChange} />,
  );

  await user.press(screen.getByText('Alerts'));

  expect(onValueChange.mock.calls).toEqual([[true]]);
});

test('a SwitchRow names its switch with the prop that phones read', async () => {
  await renderComponent(<SwitchRow title="Alerts" value={false} />);

  expect(screen.getByRole('switch')).toHaveProp('accessibilityLabel', 'Alerts');
});
