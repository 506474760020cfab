import {AppText} from '@/components/AppText';
import {Button} from '@/components/Button';
import {CaptureHeading} from '@/components/capture/CaptureHeading';
import {CapturePanel} from '@/components/capture/CapturePanel';

export function ReadingPanel({onPickImage}: {onPickImage: () => void}) {
  return (
    <CapturePanel
      footer={
        <Button
          label="Choose another image"
          variant="secondary"
          onPress={onPickImage}
        />
      }>
      <CaptureHeading title="Reading your screenshot…" />
      <AppText variant="secondary" color="secondaryText">
        This happens on your phone and can take a few seconds.
      </AppText>
    </CapturePanel>
  );
}
