export interface CompanionFont {
  /** The Pango font description, without a size. */
  description: string;
  sourcePath: string;
  /** A valid Android resource name. Each Apple target lists it under `UIAppFonts`. */
  fileName: string;
}

const FONT_PACKAGES = 'node_modules/@expo-google-fonts';

export const COMPANION_FONTS = {
  word: {
    description: 'Fraunces Semi-Bold',
    sourcePath: `${FONT_PACKAGES}/fraunces/600SemiBold/Fraunces_600SemiBold.ttf`,
    fileName: 'fraunces_semibold.ttf',
  },
  count: {
    description: 'Outfit Ultra-Bold',
    sourcePath: `${FONT_PACKAGES}/outfit/800ExtraBold/Outfit_800ExtraBold.ttf`,
    fileName: 'outfit_extrabold.ttf',
  },
  label: {
    description: 'Outfit Semi-Bold',
    sourcePath: `${FONT_PACKAGES}/outfit/600SemiBold/Outfit_600SemiBold.ttf`,
    fileName: 'outfit_semibold.ttf',
  },
} satisfies Record<string, CompanionFont>;
