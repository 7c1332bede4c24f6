import { render, screen } from '@testing-library/react-native';

import { SCENE_IDS } from '@/domain/scenes';
import type { SceneElement } from '@/features/poster/scene-artwork';
import { SCENE_ARTWORK } from '@/features/poster/scene-assets';
import { SceneLayer } from '@/features/poster/scene-layer';

/** Returns the gradient ids that the native views define and refer to. */
function renderGradientIds(elements: SceneElement[]) {
  render(<SceneLayer elements={elements} />);
  const nativeProps = screen.root
    .findAll((node) => typeof node.type === 'string')
    .map((node) => node.props);
  return {
    definedIds: new Set(nativeProps.filter((props) => props.gradient).map((props) => props.name)),
    usedIds: new Set(
      nativeProps
        .flatMap((props) => [props.fill?.brushRef, props.stroke?.brushRef])
        .filter(Boolean),
    ),
  };
}

test.each(SCENE_IDS)('each layer of %s defines exactly the gradients that it uses', (sceneId) => {
  for (const elements of Object.values(SCENE_ARTWORK[sceneId].layers)) {
    const { definedIds, usedIds } = renderGradientIds(elements);

    expect(definedIds).toEqual(usedIds);
  }
});

test('two instances of a layer have different gradient ids', () => {
  const { background } = SCENE_ARTWORK.trail.layers;

  expect(renderGradientIds(background).usedIds).not.toEqual(renderGradientIds(background).usedIds);
});
