import {
  act,
  render,
  renderHook,
  screen,
  userEvent,
} from '@testing-library/react-native';
import {useState} from 'react';
import {SafeAreaInsetsContext} from 'react-native-safe-area-context';
import {
  Button,
  ConfirmDialog,
  DateField,
  Dropdown,
  ErrorBoundary,
  ModalQueue,
  Sheet,
  showToast,
  Text,
  Toasts,
  Toggle,
} from '../../src/components';
import {useListPlacement} from '../../src/components/fields/useListPlacement';
import {LayoutContext, layoutFor} from '../../src/utils/layout';

jest.useFakeTimers();

// The picker is a native view. This one confirms the last minute of 22 April 2027, in local time.
jest.mock('react-native-date-picker', () => {
  const {Pressable} = require('react-native');
  return ({onConfirm}) => (
    <Pressable
      role="button"
      aria-label="Confirm"
      onPress={() => onConfirm(new Date(2027, 3, 22, 23, 59))}
    />
  );
});

const press = async (role, name) =>
  userEvent.press(await screen.findByRole(role, {name}));

test('a dialog waits until the sheet before it has gone, as iOS needs', async () => {
  const Flow = () => {
    const [step, setStep] = useState('sheet');
    const close = () => setStep('none');
    return (
      <ModalQueue>
        <Sheet visible={step === 'sheet'} title="Run 3" onClose={close}>
          <Button label="Remove" onPress={() => setStep('dialog')} />
        </Sheet>
        <ConfirmDialog
          visible={step === 'dialog'}
          title="Remove this run?"
          message="It will not count."
          confirmLabel="Yes"
          onConfirm={close}
          onClose={close}
        />
      </ModalQueue>
    );
  };
  render(<Flow />);

  await press('button', 'Remove');
  expect(screen.queryByText('Remove this run?')).toBeNull();

  expect(await screen.findByText('Remove this run?')).toBeOnTheScreen();
  expect(screen.queryByText('Run 3', {includeHiddenElements: true})).toBeNull();
});

test('a screen reader can work a dropdown, a toggle and a date', async () => {
  const onChange = jest.fn();
  render(
    <>
      <Dropdown
        label="Sport"
        options={[{value: 'bmx', label: 'BMX'}]}
        value="bmx"
        onChange={onChange}
      />
      <Toggle label="Speed" checked={false} onChange={onChange} />
      <DateField label="From" value={null} onChange={onChange} />
    </>,
  );
  expect(screen.getByRole('combobox')).toHaveAccessibilityValue({text: 'BMX'});

  await press('combobox', 'Sport');
  await press('option', 'BMX');
  await press('switch', 'Speed');
  await press('button', 'From');
  await press('button', 'Confirm');

  expect(onChange.mock.calls).toEqual([['bmx'], [true], ['2027-04-22']]);
});

test.each([
  [100, {dropdownPosition: 'bottom', maxHeight: 340}],
  [280, {dropdownPosition: 'bottom', maxHeight: 252}],
  [330, {dropdownPosition: 'top', maxHeight: 290}],
])(
  'a dropdown at y = %i keeps its list inside the safe area',
  (triggerY, expectedPlacement) => {
    const wrapper = ({children}) => (
      <SafeAreaInsetsContext value={{top: 24, right: 0, bottom: 48, left: 0}}>
        <LayoutContext value={layoutFor(360, 640)}>{children}</LayoutContext>
      </SafeAreaInsetsContext>
    );
    const {result} = renderHook(useListPlacement, {wrapper});
    result.current.triggerRef.current = {
      measureInWindow: callback => callback(20, triggerY, 320, 44),
    };

    act(() => result.current.measureTrigger());

    expect(result.current.placement).toEqual(expectedPlacement);
  },
);

test('a toast offers Undo once', async () => {
  const onPress = jest.fn();
  render(
    <>
      <Button
        label="Exclude"
        onPress={() =>
          showToast('Run 3 excluded', {action: {label: 'Undo', onPress}})
        }
      />
      <Toasts />
    </>,
  );

  await press('button', 'Exclude');
  await press('button', 'Undo');

  expect(onPress).toHaveBeenCalledTimes(1);
  expect(screen.queryByText('Run 3 excluded')).toBeNull();
});

test('a screen that throws offers a way back, and another try', async () => {
  const logged = jest.spyOn(console, 'error').mockImplementation();
  const onLeave = jest.fn();
  let broken = true;
  const Fragile = () => {
    if (broken) {
      throw new Error('Broken');
    }
    return <Text>Mended</Text>;
  };
  render(
    <ErrorBoundary onLeave={onLeave}>
      <Fragile />
    </ErrorBoundary>,
  );

  await press('button', 'Go back');
  expect(onLeave).toHaveBeenCalled();

  broken = false;
  await press('button', 'Try again');
  expect(screen.getByText('Mended')).toBeOnTheScreen();
  logged.mockRestore();
});
