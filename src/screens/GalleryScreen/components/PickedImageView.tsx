import {match} from 'ts-pattern';

import {CaptureResultPanel} from '@/components/capture/CaptureResultPanel';
import type {CaptureFlow} from '@/hooks/useCaptureFlow';
import {DiscardSheet} from '@/modals/DiscardSheet';

import * as S from '../GalleryScreen.style';
import type {ImageState} from '../useGalleryImport';
import {useTypedReading} from '../useTypedReading';
import {ImageViewport} from './ImageViewport';
import {ReadingPanel} from './ReadingPanel';
import {TypingPanel} from './TypingPanel';

interface PickedImageViewProps {
  flow: CaptureFlow;
  state: ImageState;
  onPickImage: () => void;
}

/** The image, which keeps its zoom while the panel below it changes. */
export function PickedImageView({
  flow,
  state,
  onPickImage,
}: PickedImageViewProps) {
  const {image} = state;
  const typedReading = useTypedReading(flow, image, state.reading);
  return (
    <>
      <S.Content behavior="padding">
        <ImageViewport image={image} />
        {match(state)
          .with({status: 'reading'}, () => (
            <ReadingPanel onPickImage={onPickImage} />
          ))
          .with({status: 'found'}, ({reading}) => (
            <CaptureResultPanel
              flow={flow}
              reading={reading}
              image={image}
              onRetry={onPickImage}
            />
          ))
          .with({status: 'typing'}, ({reading}) => (
            <TypingPanel
              purpose={flow.purpose}
              typedReading={typedReading}
              isCorrection={reading !== null}
              onRetry={onPickImage}
            />
          ))
          .exhaustive()}
      </S.Content>
      <DiscardSheet {...typedReading.discardSheetProps} />
    </>
  );
}
