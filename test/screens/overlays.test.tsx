import {
  act,
  render,
  screen,
  userEvent,
  waitFor,
} from '@testing-library/react-native';
import {useState} from 'react';
import {Keyboard, StyleSheet} from 'react-native';
import {Dropdown as ElementDropdown} from 'react-native-element-dropdown';
import {useKeyboardState} from 'react-native-keyboard-controller';
import {
  DiscardDialog,
  Dropdown,
  ModalQueue,
  Sheet,
  showToast,
  Toasts,
} from '../../src/components';
import {LayoutContext, layoutFor} from '../../src/utils/layout';

jest.useFakeTimers();

describe('with the keyboard visible', () => {
  const KEYBOARD_HEIGHT = 300;
  const SCREEN_HEIGHT = 640;

  beforeEach(() => {
    // Like the real hook, this ignores every selector after the first render.
    jest
      .mocked(useKeyboardState)
      .mockImplementation(function useMockState(selector) {
        const [firstSelector] = useState(() => selector);
        return firstSelector({isVisible: true, height: KEYBOARD_HEIGHT});
      });
  });

  test('a sheet that was mounted closed opens above the keyboard', async () => {
    const props = {title: 'New athlete', onClose: jest.fn()};
    render(<Sheet {...props} visible={false} />, {wrapper: ModalQueue});

    screen.rerender(<Sheet {...props} visible />);

    expect(await screen.findByTestId('KeyboardAvoidingView')).toHaveStyle({
      paddingBottom: KEYBOARD_HEIGHT,
    });
  });

  test('the list of a searchable dropdown ends above the keyboard', () => {
    const options = Array.from('ABCDEFGHIJKLMNOP', label => ({
      value: label,
      label,
    }));

    render(
      <LayoutContext value={layoutFor(360, SCREEN_HEIGHT)}>
        <Dropdown
          label="Athlete"
          options={options}
          value={null}
          onChange={jest.fn()}
        />
      </LayoutContext>,
    );

    const {top, maxHeight} = StyleSheet.flatten(
      screen.UNSAFE_getByType(ElementDropdown).props.containerStyle,
    );
    expect(top + maxHeight).toBeLessThan(SCREEN_HEIGHT - KEYBOARD_HEIGHT);
  });

  test('a dropdown dismisses the keyboard and uses its space', async () => {
    const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');
    render(
      <LayoutContext value={layoutFor(360, SCREEN_HEIGHT)}>
        <Dropdown
          label="Sport"
          options={[]}
          value={null}
          onChange={jest.fn()}
        />
      </LayoutContext>,
    );

    await userEvent.press(screen.getByRole('combobox'));

    expect(screen.UNSAFE_getByType(ElementDropdown).props.maxHeight).toBe(340);
    expect(dismissKeyboard).toHaveBeenCalled();
  });
});

test('an open dropdown list is repositioned after a rotation', async () => {
  const createDropdown = (width: number, height: number) => (
    <LayoutContext value={layoutFor(width, height)}>
      <Dropdown label="Sport" options={[]} value={null} onChange={jest.fn()} />
    </LayoutContext>
  );
  render(createDropdown(360, 640));
  await userEvent.press(screen.getByRole('combobox'));

  screen.rerender(createDropdown(640, 360));

  expect(screen.UNSAFE_getByType(ElementDropdown).props.dropdownPosition).toBe(
    'top',
  );
});

test('DiscardDialog calls onDiscard only after its closing animation', async () => {
  const onDiscard = jest.fn();
  render(<DiscardDialog visible onDiscard={onDiscard} onKeep={jest.fn()} />, {
    wrapper: ModalQueue,
  });

  await userEvent.press(await screen.findByRole('button', {name: 'Discard'}));

  expect(onDiscard).not.toHaveBeenCalled();
  await waitFor(() => expect(onDiscard).toHaveBeenCalledTimes(1));
});

test('the action of a toast does not yield its press to the swipe gesture', () => {
  render(<Toasts />);

  act(() =>
    showToast('Lap excluded', {action: {label: 'Undo', onPress: jest.fn()}}),
  );

  const button = screen.getByRole('button', {name: 'Undo'});
  expect(button.props.onResponderTerminationRequest()).toBe(false);
});
