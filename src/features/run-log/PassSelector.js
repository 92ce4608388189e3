import { useRef } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { radii } from '../../common/theme/theme.js';
import { SegmentedControl } from '../../components/SegmentedControl.js';

const SEGMENT_WIDTH = 66;

/** Scrolls sideways when the passes do not fit, and opens with the selected one in view. */
export function PassSelector({ passes, passIndex, onChange }) {
  const scrollViewRef = useRef(null);

  function scrollToSelection() {
    scrollViewRef.current?.scrollTo({ x: Math.max(0, passIndex - 2) * SEGMENT_WIDTH, animated: false });
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      onLayout={scrollToSelection}
      onContentSizeChange={scrollToSelection}
      style={styles.scrollView}
      contentContainerStyle={styles.content}
    >
      <SegmentedControl
        label="Pass"
        options={passes.map(({ index }) => ({ value: index, label: `Pass ${index + 1}` }))}
        value={passIndex}
        onChange={onChange}
        style={[styles.content, { minWidth: passes.length * SEGMENT_WIDTH }]}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, borderRadius: radii.control },
  content: { flexGrow: 1 },
});
