import { readFile } from 'node:fs/promises';

import sharp, { type Sharp } from 'sharp';
import { parse, type INode } from 'svgson';

import { rasterizeSvg } from './rasterize';

type AttributesById = Record<string, Record<string, string>>;

const ICON_CENTER = 60;
const ICON_EXTENT = 120;

/** A luminance mask: the sun, the horizon and a gap between the two cards are cut out. */
const SILHOUETTE_MASK: AttributesById = {
  background: { fill: 'none' },
  'back-card': { fill: 'white' },
  'front-card': { stroke: 'black', 'stroke-width': '8' },
  sky: { fill: 'white' },
  sun: { fill: 'black' },
  'far-hill': { fill: 'white', stroke: 'black', 'stroke-width': '3.5' },
  'near-hill': { fill: 'white' },
};

/** Renders the square icon without an alpha channel, as the App Store requires. */
export async function renderIcon(pixelSize: number): Promise<Sharp> {
  return (await renderVariant(pixelSize, ICON_EXTENT, {})).removeAlpha();
}

/** Renders the two cards on transparency. A greater `extent`, in SVG units, adds margin. */
export function renderLogo(pixelSize: number, extent: number): Promise<Sharp> {
  return renderVariant(pixelSize, extent, { background: { fill: 'none' } });
}

/** Renders the logo in white on transparency, for icons that the system tints. */
export async function renderSilhouette(pixelSize: number, extent: number): Promise<Sharp> {
  const mask = await renderVariant(pixelSize, extent, SILHOUETTE_MASK);
  const alphaChannel = await mask.flatten().extractChannel('red').png().toBuffer();
  return sharp({
    create: { width: pixelSize, height: pixelSize, channels: 3, background: 'white' },
  }).joinChannel(alphaChannel);
}

async function renderVariant(
  pixelSize: number,
  extent: number,
  overrides: AttributesById,
): Promise<Sharp> {
  const svg = await parse(await readFile('assets/app-icon.svg', 'utf8'));
  const origin = ICON_CENTER - extent / 2;
  const size = { width: pixelSize, height: pixelSize };
  return rasterizeSvg(overrideAttributes(svg, overrides), [origin, origin, extent, extent], size);
}

function overrideAttributes(node: INode, overrides: AttributesById): INode {
  return {
    ...node,
    attributes: { ...node.attributes, ...overrides[node.attributes.id ?? ''] },
    children: node.children.map((child) => overrideAttributes(child, overrides)),
  };
}
