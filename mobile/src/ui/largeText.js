// How layouts give way to the phone's text size.
import { PixelRatio } from 'react-native';

/** Props of a Text in a footer, a toast or a stepper, which at full size would leave the content no room. */
export const pinnedText = { maxFontSizeMultiplier: 1.3 };

/** The room that words need at her text size, given what they need at the usual one. */
export const textRoom = (dp) => dp * Math.min(Math.max(PixelRatio.getFontScale(), 1), 2);
