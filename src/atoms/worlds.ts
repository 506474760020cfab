import {atom} from 'jotai';

import {deleteWorld} from '@/domain/worlds/deleteWorld';
import {summarizeWorlds} from '@/domain/worlds/summarizeWorlds';
import {
  createWorld,
  markWorldUsed,
  updateWorld,
} from '@/domain/worlds/worldChanges';

import {createChangeAtom} from './commitChanges';
import {locationsAtom, worldsAtom} from './database';

export const worldSummariesAtom = atom(get =>
  summarizeWorlds(get(worldsAtom), get(locationsAtom)),
);

export const createWorldAtom = createChangeAtom(createWorld);
export const updateWorldAtom = createChangeAtom(updateWorld);
export const markWorldUsedAtom = createChangeAtom(markWorldUsed);
export const deleteWorldAtom = createChangeAtom(deleteWorld);
