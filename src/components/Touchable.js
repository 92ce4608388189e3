import { Pressable, StyleSheet } from 'react-native';

/** A Pressable that dims while pressed. Its role defaults to button. */
export function Touchable({ label, style, ...pressableProps }) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      style={({ pressed }) => [style, pressed && styles.pressed]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.65 },
});
