import {screen} from '@testing-library/react-native';
import {AccessibilityInfo} from 'react-native';

import {TIMESTAMP} from '../../../test/builders';
import {scanText} from '../../../test/captureActions';
import {enterPosition, openGuide} from '../../../test/guideActions';
import {getStoredDatabase, restartApp} from '../../../test/renderApp';
import {
  advanceTime,
  enterText,
  pressButton,
  pressControl,
} from '../../../test/userActions';

describe('directions', () => {
  test('asks for a position when none is stored', async () => {
    await openGuide({player: null});

    expect(screen.getByText('Where are you?')).toBeOnTheScreen();
  });

  test('labels the compass north up when the facing is unknown', async () => {
    await openGuide({player: {facingDeg: null}});

    expect(screen.getByText('Head south')).toBeOnTheScreen();
    expect(screen.getByText(/North is up/)).toBeOnTheScreen();
  });

  test('warns about an old position', async () => {
    await openGuide({player: {updatedAt: TIMESTAMP}});

    expect(screen.getByRole('alert')).toHaveTextContent(/position is old/);
  });

  test('shows the age of the position as time passes', async () => {
    await openGuide();

    await advanceTime(12_000);

    expect(screen.getByText('Overworld · S 0° · 12 s ago')).toBeOnTheScreen();
  });

  test('gives the direction, axis changes and F3 facing in a Java world', async () => {
    await openGuide({player: {x: 10, z: 10}, target: {x: 310, z: -390}});

    expect(
      screen.getByText('Northeast · X up 300 · Z down 400'),
    ).toBeOnTheScreen();
    expect(screen.getByLabelText('−143.1 facing to hold')).toBeOnTheScreen();
  });

  test('omits the F3 facing in a Bedrock world', async () => {
    await openGuide({edition: 'bedrock'});

    expect(screen.queryByText('facing to hold')).toBeNull();
  });

  test('starts with the default travel mode', async () => {
    await openGuide({settings: {travelMode: 'elytra'}});

    expect(screen.getByLabelText('0:03 time left')).toBeOnTheScreen();
  });

  test('updates the time when the travel mode changes', async () => {
    await openGuide();

    await pressControl('radio', 'Sprint');

    expect(screen.getByLabelText('0:18 time left')).toBeOnTheScreen();
  });

  test('rotates the arrow by the shortest angle across 180°', async () => {
    await openGuide({player: {facingDeg: 181}});

    await enterPosition({'F3 number': '179'});
    await advanceTime(1000);

    expect(
      screen.getByTestId('compass-arrow', {includeHiddenElements: true}),
    ).toHaveAnimatedStyle({transform: [{rotate: '181deg'}]});
  });

  test('announces a changed cue to screen readers', async () => {
    await openGuide();

    await enterPosition({'F3 number': '-45'});

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      'Turn right 45°',
    );
  });
});

describe('nudge pad', () => {
  test('moves forward along the facing', async () => {
    await openGuide();

    await pressButton('Nudge');
    await pressButton('Forward 10');

    expect(screen.getByLabelText('90 blocks')).toBeOnTheScreen();
  });

  test('stores a move along an axis by the selected step', async () => {
    const services = await openGuide();

    await pressButton('Nudge');
    await pressControl('radio', '100');
    await pressButton('X down 100');

    expect(getStoredDatabase(services).playerPositions[0].x).toBe(-100);
  });

  test('turns the player', async () => {
    await openGuide();

    await pressButton('Nudge');
    await pressButton('Turn right 15 degrees');
    await pressButton('Turn right 15 degrees');

    expect(screen.getByText('Turn left 30°')).toBeOnTheScreen();
  });
});

describe('arrival', () => {
  test('does not arrive when the guide opens within the radius', async () => {
    const services = await openGuide({player: {z: 98}});

    expect(screen.getByText('Already there?')).toBeOnTheScreen();
    expect(services.vibrator.triggerVibration).not.toHaveBeenCalled();
  });

  test('arrives on an update with unchanged values', async () => {
    await openGuide({player: {z: 98}});

    await enterPosition({});

    expect(screen.getByText('Arrived')).toBeOnTheScreen();
  });

  test('states the height difference', async () => {
    await openGuide({target: {y: 18}});

    await enterPosition({Z: '95'});

    expect(
      screen.getByText('Home is 5 blocks away, 46 blocks below you'),
    ).toBeOnTheScreen();
  });

  test('uses the arrival radius setting', async () => {
    await openGuide({settings: {arrivalRadius: 32}});

    await enterPosition({Z: '70'});

    expect(screen.getByText('Arrived')).toBeOnTheScreen();
  });

  test('does not vibrate when vibration is off', async () => {
    const services = await openGuide({settings: {vibrate: false}});

    await enterPosition({Z: '100'});

    expect(services.vibrator.triggerVibration).not.toHaveBeenCalled();
  });
});

describe('voice', () => {
  test('speaks the first instruction on opening', async () => {
    const services = await openGuide();

    expect(services.speechSynthesizer.speakText).toHaveBeenCalledWith(
      expect.stringContaining('100 blocks'),
    );
  });

  test('is silent when voice is off', async () => {
    const services = await openGuide({settings: {voice: false}});

    await enterPosition({Z: '100'});

    expect(services.speechSynthesizer.speakText).not.toHaveBeenCalled();
  });

  test('the header button turns the setting off', async () => {
    const services = await openGuide();

    await pressButton('Turn voice off');

    expect(getStoredDatabase(services).settings.voice).toBe(false);
  });
});

describe('low-power mode', () => {
  test('dims the screen after 30 seconds', async () => {
    await openGuide({settings: {lowPower: true}});

    await advanceTime(30_000);

    expect(screen.getByText('Tap to brighten')).toBeOnTheScreen();
  });

  test('brightens the screen on a tap', async () => {
    await openGuide({settings: {lowPower: true}});
    await advanceTime(30_000);

    await pressButton('Brighten screen');

    expect(screen.queryByText('Tap to brighten')).toBeNull();
  });

  test('does not dim while it is off', async () => {
    await openGuide();

    await advanceTime(31_000);

    expect(screen.queryByText('Tap to brighten')).toBeNull();
  });

  test('rotates the arrow without animation', async () => {
    await openGuide({settings: {lowPower: true}});

    await enterPosition({'F3 number': '-90'});
    await advanceTime(20);

    expect(
      screen.getByTestId('compass-arrow', {includeHiddenElements: true}),
    ).toHaveAnimatedStyle({transform: [{rotate: '90deg'}]});
  });
});

describe('unfinished trip', () => {
  test('is offered on the Worlds screen after a restart', async () => {
    await restartApp(await openGuide());

    expect(
      screen.getByRole('button', {name: 'Continue to Home'}),
    ).toHaveTextContent(/Survival · 100 blocks to go/);
  });

  test('continues with its travel mode', async () => {
    const services = await openGuide();
    await pressControl('radio', 'Boat');
    await restartApp(services);

    await pressButton('Continue to Home');

    expect(screen.getByRole('radio', {name: 'Boat'})).toBeChecked();
  });

  test('is removed by End trip', async () => {
    await restartApp(await openGuide());

    await pressButton('End trip');

    expect(screen.queryByText('Continue to Home')).toBeNull();
  });

  test('is not offered after the arrival', async () => {
    const services = await openGuide();
    await enterPosition({Z: '100'});

    await restartApp(services);

    expect(screen.queryByText('Continue to Home')).toBeNull();
  });
});

describe('Scan', () => {
  test('updates the guide with the scanned position', async () => {
    const services = await openGuide();
    await pressButton('Scan');

    await scanText(services, 'Position: 0, 64, 30');
    await pressButton('Set as my position');

    expect(screen.getByLabelText('70 blocks')).toBeOnTheScreen();
  });

  test('a guide under a second guide does not arrive', async () => {
    const services = await openGuide();
    await pressButton('Scan');
    await scanText(services, 'Position: 500, 64, 500');
    await pressButton('Save as location');
    await enterText('Name', 'Cave');
    await pressButton('Save');
    await pressButton('Navigate');

    await enterPosition({Z: '100'});

    expect(services.vibrator.triggerVibration).not.toHaveBeenCalled();
  });
});

describe('screens under the guide', () => {
  test('do not re-render on a position update', async () => {
    await openGuide();

    await enterPosition({Z: '40'});

    expect(
      screen.getByText(/100 blocks away/, {includeHiddenElements: true}),
    ).toBeOnTheScreen();
  });

  test('show the new position once the guide closes', async () => {
    await openGuide();
    await enterPosition({Z: '40'});

    await pressButton('Close');

    expect(screen.getByText(/60 blocks away/)).toBeOnTheScreen();
  });
});
