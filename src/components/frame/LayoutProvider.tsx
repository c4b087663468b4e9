import {type FC, type PropsWithChildren, useState} from 'react';
import {
  Dimensions,
  type LayoutChangeEvent,
  StyleSheet,
  View,
} from 'react-native';
import {LayoutContext, layoutFor} from '../../utils';

/** Fills the room that the app is given, and tells everything inside how large that is. */
export const LayoutProvider: FC<PropsWithChildren> = ({children}) => {
  const [layout, setLayout] = useState(() => {
    const {width, height} = Dimensions.get('window');
    return layoutFor(width, height);
  });
  const measure = ({nativeEvent}: LayoutChangeEvent): void =>
    setLayout(layoutFor(nativeEvent.layout.width, nativeEvent.layout.height));

  return (
    <View style={styles.app} onLayout={measure}>
      <LayoutContext value={layout}>{children}</LayoutContext>
    </View>
  );
};

const styles = StyleSheet.create({
  app: {flex: 1, overflow: 'hidden'},
});
