import { useId, type ElementType, type ReactNode } from 'react';
import {
  Defs,
  Ellipse,
  LinearGradient,
  Path,
  RadialGradient,
  Rect,
  Stop,
  Svg,
} from 'react-native-svg';

import { SCENE_BLEED, SCENE_HEIGHT, SCENE_WIDTH, type SceneElement } from './scene-artwork';

const VIEW_BOX = [-SCENE_BLEED, 0, SCENE_WIDTH + 2 * SCENE_BLEED, SCENE_HEIGHT].join(' ');

const COMPONENTS_BY_NAME: Record<string, ElementType> = {
  defs: Defs,
  ellipse: Ellipse,
  linearGradient: LinearGradient,
  path: Path,
  radialGradient: RadialGradient,
  rect: Rect,
  stop: Stop,
};

/** One static vector layer of a scene, which covers its parent. */
export function SceneLayer({ elements }: { elements: SceneElement[] }): ReactNode {
  // A scene can be mounted twice, so each instance has its own gradient ids.
  const idPrefix = useId();

  return (
    <Svg width="100%" height="100%" viewBox={VIEW_BOX} preserveAspectRatio="xMidYMid slice">
      {renderElements(elements, idPrefix)}
    </Svg>
  );
}

function renderElements(elements: SceneElement[], idPrefix: string): ReactNode[] {
  return elements.map(({ name, attributes, children }, index) => {
    const Component = COMPONENTS_BY_NAME[name];
    if (!Component) throw new Error(`Unsupported scene element <${name}>`);

    return (
      <Component key={index} {...prefixIds(attributes, idPrefix)}>
        {children && renderElements(children, idPrefix)}
      </Component>
    );
  });
}

function prefixIds(
  attributes: SceneElement['attributes'],
  idPrefix: string,
): SceneElement['attributes'] {
  return Object.fromEntries(
    Object.entries(attributes).map(([name, value]) => [
      name,
      name === 'id' ? idPrefix + value : value?.replace('url(#', `url(#${idPrefix}`),
    ]),
  );
}
