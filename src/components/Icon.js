import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons.js';
import { colors } from '../common/theme/theme.js';

/** Decorative: the text beside it, or its control's label, carries the meaning. */
export function Icon({ name, size = 24, tone = 'textMuted' }) {
  return <MaterialCommunityIcons aria-hidden name={name} size={size} color={colors[tone]} />;
}
