import styled from 'styled-components/native';

import {IsometricScene} from './IsometricScene';
import {THUMBNAIL_SCENES} from './scenes';

const TINT_ALPHA_HEX = '29';

/** The scene is derived from the world id, so it survives a rename. */
export function WorldThumbnail({
  worldId,
  size,
}: {
  worldId: string;
  size: number;
}) {
  const sceneIndex = parseInt(worldId.slice(-4), 16) % THUMBNAIL_SCENES.length;
  const {tint, scene} = THUMBNAIL_SCENES[sceneIndex] ?? THUMBNAIL_SCENES[0];
  return (
    <Container $size={size} $tint={tint}>
      <IsometricScene scene={scene} size={size * 0.78} />
    </Container>
  );
}

const Container = styled.View<{$size: number; $tint: string}>`
  width: ${({$size}) => $size}px;
  height: ${({$size}) => $size}px;
  align-items: center;
  justify-content: center;
  border-radius: ${({$size}) => $size / 4.5}px;
  background-color: ${({$tint}) => $tint + TINT_ALPHA_HEX};
`;
