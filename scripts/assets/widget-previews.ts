// The pictures in Android's widget gallery. WidgetKit renders its own from the SwiftUI views.

import sharp, { type OverlayOptions, type Sharp } from 'sharp';

import { LIGHT_THEME } from '@/constants/theme';

import { COMPANION_FONTS, type CompanionFont } from './companion-fonts';
import { renderScene } from './scenes';

const { colors } = LIGHT_THEME;

const HEIGHT = 340;
const WIDE_WIDTH = 720;
const PROGRESS_WIDTH = 280;
const PADDING = 28;
const RING_RADIUS = 74;

interface TextStyle {
  font: CompanionFont;
  size: number;
  color: string;
}

const TEXT_STYLES = {
  weekday: { font: COMPANION_FONTS.label, size: 24, color: colors.textSecondary },
  count: { font: COMPANION_FONTS.count, size: 42, color: colors.textPrimary },
  caption: { font: COMPANION_FONTS.label, size: 28, color: colors.textPrimary },
  word: { font: COMPANION_FONTS.word, size: 60, color: colors.posterText },
  title: { font: COMPANION_FONTS.label, size: 28, color: colors.posterText },
} satisfies Record<string, TextStyle>;

export async function renderSmallPreview(): Promise<Sharp> {
  return composeWidget(HEIGHT, await renderProgress(HEIGHT));
}

export async function renderWidePreview(): Promise<Sharp> {
  const scene = await renderScene(
    'cabin',
    { width: WIDE_WIDTH - PROGRESS_WIDTH, height: HEIGHT },
    0.7,
  );
  const word = await renderText('Read', TEXT_STYLES.word);
  const title = await renderText('Read 20 pages', TEXT_STYLES.title);
  return composeWidget(WIDE_WIDTH, [
    ...(await renderProgress(PROGRESS_WIDTH)),
    { input: await scene.png().toBuffer(), left: PROGRESS_WIDTH, top: 0 },
    { input: word.input, left: PROGRESS_WIDTH + PADDING, top: 228 },
    { input: title.input, left: PROGRESS_WIDTH + PADDING, top: 288 },
  ]);
}

async function renderProgress(width: number): Promise<OverlayOptions[]> {
  async function centerText(
    text: string,
    style: TextStyle,
    centerY: number,
  ): Promise<OverlayOptions> {
    const image = await renderText(text, style);
    const left = Math.round((width - image.width) / 2);
    return { input: image.input, left, top: Math.round(centerY - image.height / 2) };
  }

  const ring = `
    <g transform="translate(${width / 2} ${HEIGHT / 2})" fill="none" stroke="${colors.success}"
      stroke-width="18" stroke-linecap="round">
      <circle r="${RING_RADIUS}" opacity="0.15"/>
      <path d="M0 ${-RING_RADIUS} A${RING_RADIUS} ${RING_RADIUS} 0 0 1 0 ${RING_RADIUS}"/>
    </g>`;
  return [
    { input: createSvg(width, ring), left: 0, top: 0 },
    await centerText('FRIDAY', TEXT_STYLES.weekday, 48),
    await centerText('2/4', TEXT_STYLES.count, HEIGHT / 2),
    await centerText('2 cards to go', TEXT_STYLES.caption, HEIGHT - 46),
  ];
}

async function renderText(
  text: string,
  { font, size, color }: TextStyle,
): Promise<{ input: Buffer; width: number; height: number }> {
  const image = sharp({
    text: {
      text: `<span foreground="${color}">${text}</span>`,
      font: `${font.description} ${size}`,
      fontfile: font.sourcePath,
      rgba: true,
    },
  });
  const { data, info } = await image.png().toBuffer({ resolveWithObject: true });
  return { input: data, width: info.width, height: info.height };
}

function composeWidget(width: number, layers: OverlayOptions[]): Sharp {
  const cornerMask = createSvg(width, `<rect width="${width}" height="${HEIGHT}" rx="48"/>`);
  const surface = sharp({
    create: { width, height: HEIGHT, channels: 4, background: colors.surface },
  });
  return surface.composite([...layers, { input: cornerMask, blend: 'dest-in' }]);
}

function createSvg(width: number, content: string): Buffer {
  const size = `width="${width}" height="${HEIGHT}"`;
  return Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" ${size}>${content}</svg>`);
}
