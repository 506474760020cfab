import {savePlayerPosition} from '@/domain/worlds/savePlayerPosition';

import {createChangeAtom} from './commitChanges';

export const savePlayerPositionAtom = createChangeAtom(savePlayerPosition);
