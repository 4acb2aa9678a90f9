import {ScrollView, StyleSheet, View} from 'react-native';
import {useWindowLayout} from './WindowLayoutProvider';

/** A horizontal stack with the window's standard gap. */
export function Row({flex, align = 'center', justify, style, ...viewProps}) {
  const {gap} = useWindowLayout();
  return (
    <View
      style={[styles.row, {flex, gap, alignItems: align, justifyContent: justify}, style]}
      {...viewProps}
    />
  );
}

/** A vertical stack with the window's standard gap. */
export function Column({flex, align, justify, style, ...viewProps}) {
  const {gap} = useWindowLayout();
  return (
    <View style={[{flex, gap, alignItems: align, justifyContent: justify}, style]} {...viewProps} />
  );
}

/** A column that fills its parent, and scrolls when its children need more room. */
export function ScrollColumn({justify, children}) {
  const {gap} = useWindowLayout();
  return (
    <ScrollView
      alwaysBounceVertical={false}
      contentContainerStyle={[styles.scrollContent, {gap, justifyContent: justify}]}>
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row'},
  scrollContent: {flexGrow: 1},
});
