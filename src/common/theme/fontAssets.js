import { BarlowCondensed_600SemiBold } from '@expo-google-fonts/barlow-condensed/600SemiBold/index.js';
import { Barlow_400Regular } from '@expo-google-fonts/barlow/400Regular/index.js';
import { Barlow_600SemiBold } from '@expo-google-fonts/barlow/600SemiBold/index.js';
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons.js';

export const FONT_ASSETS = {
  BarlowCondensed_600SemiBold,
  Barlow_400Regular,
  Barlow_600SemiBold,
  ...MaterialCommunityIcons.font,
};
