import sharp, { type Sharp } from 'sharp';
import { stringify, type INode } from 'svgson';

export interface RasterSize {
  width: number;
  height: number;
}

/** Renders the `viewBox` area of `svg` at `size` in pixels. */
export function rasterizeSvg(svg: INode, viewBox: number[], size: RasterSize): Sharp {
  const attributes = {
    ...svg.attributes,
    viewBox: viewBox.join(' '),
    width: String(size.width),
    height: String(size.height),
  };
  return sharp(Buffer.from(stringify({ ...svg, attributes })));
}
