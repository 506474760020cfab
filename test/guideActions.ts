import type {Database} from '@/models/database';
import type {Location} from '@/models/location';
import type {PlayerPosition} from '@/models/playerPosition';
import type {PortalPair} from '@/models/portalLink';
import {DEFAULT_SETTINGS, type Settings} from '@/models/settings';
import type {Edition} from '@/models/world';

import {
  buildDatabase,
  buildLocation,
  buildPlayerPosition,
  buildPortalLink,
  buildWorld,
} from './builders';
import {renderApp} from './renderApp';
import {enterText, pressButton} from './userActions';

interface GuideScenario {
  /** Defaults to 0 64 0, facing south. Null stores no position. */
  player?: Partial<PlayerPosition> | null;
  /** Defaults to "Home" at 0 64 100. */
  target?: Partial<Location>;
  portalPairs?: PortalPair[];
  settings?: Partial<Settings>;
  edition?: Edition;
}

function buildScenarioDatabase({
  player = {},
  target,
  portalPairs = [],
  settings,
  edition = 'java',
}: GuideScenario): Database {
  const updatedAt = new Date().toISOString();
  return buildDatabase({
    worlds: [buildWorld({edition})],
    locations: [
      buildLocation({z: 100, ...target}),
      ...portalPairs.flatMap(pair => [pair.overworld, pair.nether]),
    ],
    portalLinks: portalPairs.map(buildPortalLink),
    playerPositions: player
      ? [buildPlayerPosition({facingDeg: 0, updatedAt, ...player})]
      : [],
    settings: {...DEFAULT_SETTINGS, ...settings},
  });
}

/** Launches the app and navigates to the target, as a player would. */
export async function openGuide(scenario: GuideScenario = {}) {
  const services = await renderApp(buildScenarioDatabase(scenario));
  await pressButton('Survival');
  await pressButton('Home');
  await pressButton('Navigate');
  return services;
}

export async function enterPosition(textsByLabel: Record<string, string>) {
  await pressButton('Edit position');
  for (const [label, text] of Object.entries(textsByLabel)) {
    await enterText(label, text);
  }
  await pressButton('Set position');
}
