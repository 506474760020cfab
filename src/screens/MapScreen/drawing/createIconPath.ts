import {Skia, type SkPath} from '@shopify/react-native-skia';
import type {LucideIconData, LucideIconNode} from 'lucide-react-native';
import {__iconData as castle} from 'lucide-react-native/icons/castle';
import {__iconData as doorOpen} from 'lucide-react-native/icons/door-open';
import {__iconData as gem} from 'lucide-react-native/icons/gem';
import {__iconData as house} from 'lucide-react-native/icons/house';
import {__iconData as mapPin} from 'lucide-react-native/icons/map-pin';
import {__iconData as store} from 'lucide-react-native/icons/store';
import {__iconData as wheat} from 'lucide-react-native/icons/wheat';

import type {Category} from '@/models/category';

export const ICON_PATH_SIZE = 24;

/** The geometry of the icons in CATEGORY_STYLES, whose components Skia cannot render. */
const ICON_DATA: Record<Category, LucideIconData> = {
  base: house,
  village: store,
  portal: doorOpen,
  farm: wheat,
  structure: castle,
  resource: gem,
  other: mapPin,
};

function convertElement([elementName, {d, cx, cy, r}]: LucideIconNode): SkPath {
  const path =
    elementName === 'circle'
      ? Skia.Path.Circle(Number(cx), Number(cy), Number(r))
      : Skia.Path.MakeFromSVGString(String(d));
  if (path === null) {
    throw new TypeError(
      `elementName must be 'path' or 'circle', received '${elementName}'`,
    );
  }
  return path;
}

export function createIconPath(category: Category): SkPath {
  const builder = Skia.PathBuilder.Make();
  for (const element of ICON_DATA[category].node) {
    builder.addPath(convertElement(element));
  }
  return builder.build();
}
