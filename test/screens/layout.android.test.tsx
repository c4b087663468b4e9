import {render, screen} from '@testing-library/react-native';
import {StyleSheet} from 'react-native';
import {Screen, Text} from '../../src/components';
import {AsideLayout} from '../../src/components/frame/AsideLayout';
import {getWashStops} from '../../src/utils/colors';
import {LayoutContext, layoutFor} from '../../src/utils/layout';

test.each([
  [390, 'column'],
  [1440, 'row'],
])(
  'at width %i, a Screen lays its children and its aside out in a %s',
  (width, expectedDirection) => {
    render(
      <LayoutContext value={layoutFor(width, 900)}>
        <Screen title="Summary" aside={<Text>Workout name</Text>} />
      </LayoutContext>,
    );

    const [container] = screen.UNSAFE_getByType(AsideLayout).children;
    const {flexDirection = 'column'} = StyleSheet.flatten(
      container.props.style,
    );
    expect(flexDirection).toBe(expectedDirection);
  },
);

test.each([360, 640, 900])(
  'at height %i, the wash is indigo behind the medallion’s figures',
  height => {
    const [indigoStop] = getWashStops(false, height);

    expect(indigoStop.offset * height).toBeCloseTo(180);
  },
);
