import type {ReactElement, ReactNode} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';

/** Content that fills the available width, and scrolls when it is wider. */
export function HorizontalScroller({children}: {children: ReactNode}): ReactElement {
  return (
    <ScrollView horizontal alwaysBounceHorizontal={false} contentContainerStyle={styles.content}>
      {/* iOS does not scroll while an ancestor, such as a pressable bubble, is the responder. */}
      <View onStartShouldSetResponder={() => true} style={styles.content}>
        {children}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({content: {flexGrow: 1}});
