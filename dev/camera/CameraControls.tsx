import type {CSSProperties} from 'react';

import {DIMENSIONS, dimensionSchema} from '@/models/dimension';

import {
  CAMERA_OPTIONS,
  type CameraSettings,
  updateCameraSettings,
  useCameraSettings,
} from './cameraSettings';
import type {GameSession} from './createGameSession';

const TURN_DEG = 30;
const ROW_STYLE: CSSProperties = {
  display: 'grid',
  gridTemplateColumns: 'repeat(2, minmax(0, 1fr))',
  alignItems: 'center',
  gap: 8,
  marginTop: 8,
};

function SettingSelect({
  label,
  name,
}: {
  label: string;
  name: keyof CameraSettings;
}) {
  const options = CAMERA_OPTIONS[name];
  return (
    <label style={ROW_STYLE}>
      {label}
      <select
        value={useCameraSettings()[name]}
        onChange={event =>
          updateCameraSettings({[name]: options[event.target.selectedIndex]})
        }>
        {options.map(option => (
          <option key={option}>{option}</option>
        ))}
      </select>
    </label>
  );
}

export function CameraControls({session}: {session: GameSession}) {
  function teleportPlayer(form: FormData) {
    const [x = 0, y = 0, z = 0] = String(form.get('coordinates'))
      .split(' ')
      .map(Number);
    const dimension = dimensionSchema.parse(form.get('dimension'));
    session.setPose({x, y, z, dimension, facingDeg: null});
  }

  return (
    <>
      <h3>Simulated game</h3>
      <p>
        The camera sees this game in Scan and after Go live. “follow” travels to
        the target of the trip.
      </p>
      <SettingSelect label="Overlay" name="edition" />
      <SettingSelect label="Movement" name="motion" />
      <SettingSelect label="Blocks a second" name="speed" />
      <div style={ROW_STYLE}>
        <button onClick={() => session.turnPlayer(-TURN_DEG)}>Look left</button>
        <button onClick={() => session.turnPlayer(TURN_DEG)}>Look right</button>
      </div>
      <form style={ROW_STYLE} action={teleportPlayer}>
        <input
          name="coordinates"
          aria-label="Teleport coordinates"
          placeholder="120 64 -340"
          pattern="-?\d+ -?\d+ -?\d+"
          required
        />
        <select name="dimension" aria-label="Teleport dimension">
          {DIMENSIONS.map(dimension => (
            <option key={dimension}>{dimension}</option>
          ))}
        </select>
        <button>Teleport</button>
      </form>
      <SettingSelect label="Recognition" name="recognition" />
      <SettingSelect label="Camera access" name="access" />
    </>
  );
}
