import {importLocations} from '@/domain/import/importLocations';

import {createChangeAtom} from './commitChanges';

export const importLocationsAtom = createChangeAtom(importLocations);
