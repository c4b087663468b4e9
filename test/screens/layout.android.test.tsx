import {render, screen} from '@testing-library/react-native';
import {Screen, Text} from '../../src/components';
import {AsideLayout} from '../../src/components/frame/AsideLayout';
import {getWashStops} from '../../src/utils/colors';
import {LayoutContext, layoutFor} from '../../src/utils/layout';

test.each([
  [390, false],
  [1440, true],
])(
  'at width %i, a Screen with an aside has two columns: %s',
  (width, expected) => {
    render(
      <LayoutContext value={layoutFor(width, 900)}>
        <Screen title="Summary" aside={<Text>Workout name</Text>} />
      </LayoutContext>,
    );

    expect(screen.UNSAFE_getByType(AsideLayout).props.hasTwoColumns).toBe(
      expected,
    );
  },
);

test.each([360, 640, 900])(
  'at height %i, the wash is indigo behind the medallion’s figures',
  height => {
    const [indigoStop] = getWashStops(false, height);

    expect(indigoStop.offset * height).toBeCloseTo(180);
  },
);
