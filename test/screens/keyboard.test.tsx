import {fireEvent, render, screen} from '@testing-library/react-native';
import {ScrollView} from 'react-native';
import {
  KeyboardAwareScrollView,
  useReanimatedFocusedInput,
} from 'react-native-keyboard-controller';
import {SafeAreaInsetsContext} from 'react-native-safe-area-context';
import {
  Button,
  ChromeContext,
  Dialog,
  ModalQueue,
  Screen,
  Sheet,
} from '../../src/components';
import {LayoutContext, layoutFor} from '../../src/utils/layout';

jest.useFakeTimers();

describe('the action bar of a Screen', () => {
  function renderActionBar({layout = layoutFor(390, 844), tabs = 'none'} = {}) {
    render(
      <SafeAreaInsetsContext value={{top: 47, right: 0, bottom: 34, left: 0}}>
        <LayoutContext value={layout}>
          <ChromeContext value={{tabs}}>
            <Screen
              title="Athlete"
              actions={<Button label="Save" onPress={jest.fn()} />}
            />
          </ChromeContext>
        </LayoutContext>
      </SafeAreaInsetsContext>,
    );
    return screen.getByTestId('actionBar');
  }

  test('follows the keyboard, which covers only its safe area padding', () => {
    expect(renderActionBar().props).toMatchObject({
      enabled: true,
      offset: {opened: 19},
    });
  });

  test('adds its visible height to the offset of the focused input', () => {
    fireEvent(renderActionBar(), 'layout', {
      nativeEvent: {layout: {height: 99}},
    });

    const scrollView = screen.UNSAFE_getByType(KeyboardAwareScrollView);
    expect(scrollView.props.bottomOffset).toBe(72 + 80);
  });

  test('does not follow the keyboard on a phone in landscape', () => {
    expect(renderActionBar({layout: layoutFor(844, 390)})).toHaveProp(
      'enabled',
      false,
    );
  });

  test('does not follow the keyboard above a tab bar', () => {
    expect(renderActionBar({tabs: 'bar'})).toHaveProp('enabled', false);
  });
});

describe.each([
  ['Sheet', Sheet],
  ['Dialog', Dialog],
])('a %s whose viewport shrinks', (_componentName, Overlay) => {
  const SCROLL_VIEW_TAG = 7;
  const {scrollTo} = ScrollView.prototype;

  beforeEach(() => {
    scrollTo.mockClear();
    // The test renderer assigns no native tags.
    jest
      .spyOn(require('react-native'), 'findNodeHandle', 'get')
      .mockReturnValue(() => SCROLL_VIEW_TAG);
  });

  function setFocusedInput(focusedInput) {
    jest
      .mocked(useReanimatedFocusedInput)
      .mockReturnValue({input: {get: () => focusedInput}});
  }

  async function resizeViewport(height) {
    render(<Overlay visible title="New athlete" onClose={jest.fn()} />, {
      wrapper: ModalQueue,
    });
    await screen.findByText('New athlete');
    fireEvent(screen.UNSAFE_getByType(ScrollView), 'layout', {
      nativeEvent: {layout: {height}},
    });
  }

  test.each([
    ['a low input and its error message', {contentY: 300, height: 48}, 176],
    ['the first input', {contentY: 30, height: 48}, 0],
    [
      'the top of an input that does not fit',
      {contentY: 120, height: 400},
      120,
    ],
  ])('shows %s', async (_name, layout, expectedOffset) => {
    setFocusedInput({parentScrollViewTarget: SCROLL_VIEW_TAG, layout});

    await resizeViewport(200);

    expect(scrollTo).toHaveBeenCalledWith({y: expectedOffset});
  });

  test.each([
    ['no input is focused', null],
    [
      'the focused input is in another scroll view',
      {parentScrollViewTarget: 8, layout: {contentY: 300, height: 48}},
    ],
  ])('does not scroll if %s', async (_name, focusedInput) => {
    setFocusedInput(focusedInput);

    await resizeViewport(200);

    expect(scrollTo).not.toHaveBeenCalled();
  });
});
