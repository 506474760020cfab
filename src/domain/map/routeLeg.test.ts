import {clipRouteLeg} from './routeLeg';
import {buildViewport} from '../../../test/buildViewport';

test('keeps both ends of a leg that is on the screen', () => {
  const leg = {start: {x: 0, z: 0}, end: {x: 30, z: 40}};

  expect(clipRouteLeg(buildViewport(), leg)).toEqual([
    {x: 200, y: 400},
    {x: 230, y: 440},
  ]);
});

test('shortens a leg across the world to one screen diagonal on each side', () => {
  const viewport = buildViewport({span: 1, width: 300, height: 400});
  const leg = {start: {x: -30_000_000, z: 0}, end: {x: 30_000_000, z: 0}};

  expect(clipRouteLeg(viewport, leg)).toEqual([
    {x: -350, y: 200},
    {x: 650, y: 200},
  ]);
});

test('returns finite points for a leg of length 0', () => {
  const point = {x: 5, z: 5};

  expect(clipRouteLeg(buildViewport(), {start: point, end: point})).toEqual([
    {x: 205, y: 405},
    {x: 205, y: 405},
  ]);
});
