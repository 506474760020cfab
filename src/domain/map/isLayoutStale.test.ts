import {isLayoutStale} from './isLayoutStale';
import {buildViewport} from '../../../test/buildViewport';

test.each([{x: 100}, {span: 350}, {span: 450}])(
  'keeps the layout after the small movement %j',
  movement => {
    expect(isLayoutStale(buildViewport(), buildViewport(movement))).toBe(false);
  },
);

test.each([{z: -200}, {span: 200}, {span: 800}])(
  'invalidates the layout after the large movement %j',
  movement => {
    expect(isLayoutStale(buildViewport(), buildViewport(movement))).toBe(true);
  },
);
