import type {Settings} from '@/models/settings';

import {createChangeAtom} from './commitChanges';

export const updateSettingsAtom = createChangeAtom(
  (database, changedSettings: Partial<Settings>) => ({
    settings: {...database.settings, ...changedSettings},
  }),
);
