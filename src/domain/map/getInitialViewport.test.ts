import {getInitialViewport} from './getInitialViewport';
import {buildPlayerPosition} from '../../../test/builders';

const position = buildPlayerPosition({x: 800, z: -1600});

function getViewport(subject) {
  return getInitialViewport(
    {width: 400, height: 800},
    {dimension: 'overworld', position, routeLegs: [], ...subject},
  );
}

test('centers on the player', () => {
  expect(getViewport({})).toMatchObject({x: 800, z: -1600});
});

test('centers on the world center without a position', () => {
  expect(getViewport({position: null})).toMatchObject({x: 0, z: 0});
});

test('centers the Nether on the converted position of an Overworld player', () => {
  expect(getViewport({dimension: 'nether'})).toMatchObject({x: 100, z: -200});
});

test('centers the End on the world center for a player elsewhere', () => {
  expect(getViewport({dimension: 'end'})).toMatchObject({x: 0, z: 0});
});

test('centers the Overworld on the world center for a player in the End', () => {
  expect(
    getViewport({position: {...position, dimension: 'end'}}),
  ).toMatchObject({x: 0, z: 0});
});

test('centers on the middle of a route', () => {
  const routeLegs = [{start: position, end: {...position, x: 1000, z: -1200}}];

  expect(getViewport({routeLegs})).toMatchObject({x: 900, z: -1400});
});
