import { readFile } from 'node:fs/promises';

import type { Sharp } from 'sharp';
import { parse, type INode } from 'svgson';

import type { SceneId } from '@/domain/scenes';
import {
  SCENE_HEIGHT,
  SCENE_WIDTH,
  type SceneArtwork,
  type SceneElement,
  type SceneLayerName,
} from '@/features/poster/scene-artwork';

import { rasterizeSvg, type RasterSize } from './rasterize';

const BASE_COLOR_SAMPLE_SIZE = { width: SCENE_WIDTH, height: 40 };

/**
 * Renders the full width of a scene. When `size` is less tall than the scene, `verticalPosition`
 * selects the part that is kept, from 0 (top) to 1 (bottom).
 */
export async function renderScene(
  sceneId: SceneId,
  size: RasterSize,
  verticalPosition = 0.6,
): Promise<Sharp> {
  const svg = await parse(await readSceneFile(sceneId));
  const visibleHeight = (SCENE_WIDTH * size.height) / size.width;
  const top = (SCENE_HEIGHT - visibleHeight) * verticalPosition;
  return rasterizeSvg(svg, [0, top, SCENE_WIDTH, visibleHeight], size).removeAlpha();
}

export async function convertScene(sceneId: SceneId): Promise<SceneArtwork> {
  const svg = await parse(await readSceneFile(sceneId), { camelcase: true });
  const gradients = svg.children.find((node) => node.name === 'defs')?.children ?? [];

  function convertLayer(layerName: SceneLayerName): SceneElement[] {
    const group = svg.children.find((node) => node.attributes.id === layerName);
    if (!group) throw new Error(`Scene "${sceneId}" has no group with the id "${layerName}"`);

    const usedGradients = gradients.filter((gradient) => usesGradient(group, gradient));
    const definitions = { name: 'defs', attributes: {}, children: usedGradients.map(convertNode) };
    return [definitions, ...group.children.map(convertNode)];
  }

  return {
    baseColor: await getBaseColor(sceneId),
    layers: {
      background: convertLayer('background'),
      midground: convertLayer('midground'),
      foreground: convertLayer('foreground'),
    },
  };
}

function readSceneFile(sceneId: SceneId): Promise<string> {
  return readFile(`assets/scenes/${sceneId}.svg`, 'utf8');
}

function usesGradient(node: INode, gradient: INode): boolean {
  return (
    Object.values(node.attributes).includes(`url(#${gradient.attributes.id})`) ||
    node.children.some((child) => usesGradient(child, gradient))
  );
}

function convertNode({ name, attributes, children }: INode): SceneElement {
  return children.length > 0
    ? { name, attributes, children: children.map(convertNode) }
    : { name, attributes };
}

async function getBaseColor(sceneId: SceneId): Promise<string> {
  const bottomEdge = await renderScene(sceneId, BASE_COLOR_SAMPLE_SIZE, 1);
  const pixel = await bottomEdge.resize(1, 1, { fit: 'fill' }).raw().toBuffer();
  return `#${pixel.toString('hex')}`;
}
