import {FlashList} from '@shopify/flash-list';
import {render, screen} from '@testing-library/react-native';
import {Text} from 'react-native';

jest.useFakeTimers();

const NameList = ({names}: {names: string[]}) => (
  <FlashList data={names} renderItem={({item}) => <Text>{item}</Text>} />
);

test('a list ignores a layout event from a row that has been removed', () => {
  render(<NameList names={['Kofi', 'Mara']} />);
  const {onLayout} = screen.root.find(
    ({type, props}) => type === 'View' && props.index === 1,
  ).props;

  screen.rerender(<NameList names={['Kofi']} />);

  const layoutEvent = {nativeEvent: {layout: {width: 390, height: 60}}};
  expect(() => onLayout(layoutEvent)).not.toThrow();
});
