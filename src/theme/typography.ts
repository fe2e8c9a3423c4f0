import { Inter_200ExtraLight } from '@expo-google-fonts/inter/200ExtraLight';
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { StyleSheet } from 'react-native';

export const FONT_ASSETS = {
  Inter_200ExtraLight,
  Inter_400Regular,
  Inter_500Medium,
  Inter_600SemiBold,
  Inter_700Bold,
};

export const TEXT_STYLES = StyleSheet.create({
  screenTitle: { fontFamily: 'Inter_700Bold', fontSize: 28, lineHeight: 34 },
  title: { fontFamily: 'Inter_600SemiBold', fontSize: 17, lineHeight: 22 },
  strong: { fontFamily: 'Inter_600SemiBold', fontSize: 15, lineHeight: 20 },
  button: { fontFamily: 'Inter_500Medium', fontSize: 15, lineHeight: 20 },
  body: { fontFamily: 'Inter_400Regular', fontSize: 15, lineHeight: 21 },
  option: { fontFamily: 'Inter_500Medium', fontSize: 13, lineHeight: 17 },
  label: { fontFamily: 'Inter_400Regular', fontSize: 13, lineHeight: 17 },
  value: {
    fontFamily: 'Inter_500Medium',
    fontSize: 12,
    lineHeight: 17,
    fontVariant: ['tabular-nums'],
  },
  unit: { fontFamily: 'Inter_500Medium', fontSize: 10, lineHeight: 12 },
  numeral: {
    fontFamily: 'Inter_600SemiBold',
    fontSize: 44,
    lineHeight: 52,
    fontVariant: ['tabular-nums'],
  },
  thinNumeral: {
    fontFamily: 'Inter_200ExtraLight',
    fontSize: 44,
    lineHeight: 52,
    fontVariant: ['tabular-nums'],
  },
});

export type TextVariant = keyof typeof TEXT_STYLES;
