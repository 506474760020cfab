import {screen} from '@testing-library/react-native';

import {TOAST_DURATION_MS} from '@/atoms/toast';

import {openDetail} from '../../test/locationActions';
import {advanceTime, pressButton} from '../../test/userActions';

const MESSAGE_DELAY_MS = 1000;

describe('a message during the undo period', () => {
  beforeEach(async () => {
    await openDetail('Home portal');
    await pressButton('Delete location');
    await pressButton('Hub');
    await advanceTime(MESSAGE_DELAY_MS);
    await pressButton('Copy');
  });

  test('leaves Undo available until the end of the period', async () => {
    await advanceTime(TOAST_DURATION_MS - MESSAGE_DELAY_MS - 1);

    await pressButton('Undo');

    expect(screen.getByText('Linked to Home portal')).toBeOnTheScreen();
  });

  test('does not extend the period', async () => {
    await advanceTime(TOAST_DURATION_MS - MESSAGE_DELAY_MS);

    expect(screen.queryByText('Undo')).not.toBeOnTheScreen();
  });

  test('is visible for its own full duration', async () => {
    await advanceTime(TOAST_DURATION_MS - 1);

    expect(screen.getByText(/^Copied/)).toBeOnTheScreen();
  });
});
