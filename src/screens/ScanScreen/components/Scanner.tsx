import {FramingOverlay} from '@/components/camera/FramingOverlay';
import {useCameraFraming} from '@/components/camera/useCameraFraming';
import {CaptureResultPanel} from '@/components/capture/CaptureResultPanel';
import {AbsoluteFill} from '@/components/Stack';
import {isScanRunning} from '@/domain/scan/reduceScan';
import type {CaptureFlow} from '@/hooks/useCaptureFlow';
import {useEdition} from '@/hooks/useEdition';
import {useServices} from '@/services/ServicesContext';

import * as S from '../ScanScreen.style';
import {useScan} from '../useScan';
import {AimingHint} from './AimingHint';
import {ScanStatusPanel} from './ScanStatusPanel';

/** Keeps the box between the header and the result panel on the smallest phone. */
const BOX_CENTER_Y_RATIO = 0.28;

export function Scanner({flow}: {flow: CaptureFlow}) {
  const {camera} = useServices();
  const edition = useEdition(flow.worldId);
  const {framing, handleLayout} = useCameraFraming(BOX_CENTER_Y_RATIO);
  const {state, restartScan, previewProps} = useScan(
    flow.positionEditorProps.isVisible,
  );
  const {result} = state;
  return (
    <>
      <AbsoluteFill onLayout={handleLayout}>
        <camera.Preview framing={framing} {...previewProps} />
        <FramingOverlay framing={framing} isFound={result !== null} />
        {isScanRunning(state) && (
          <AimingHint edition={edition} framing={framing} />
        )}
      </AbsoluteFill>
      <S.PanelLayer pointerEvents="box-none">
        {result === null ? (
          <ScanStatusPanel
            state={state}
            edition={edition}
            onRetry={restartScan}
            onManualEntry={flow.openManualEntry}
          />
        ) : (
          <CaptureResultPanel
            flow={flow}
            reading={result}
            onRetry={restartScan}
          />
        )}
      </S.PanelLayer>
    </>
  );
}
