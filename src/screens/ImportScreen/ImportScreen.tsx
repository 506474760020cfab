import {match} from 'ts-pattern';

import {ScreenLayout} from '@/components/ScreenLayout';
import {useDiscardGuard} from '@/hooks/useDiscardGuard';
import {useStepBack} from '@/hooks/useStepBack';
import {DiscardSheet} from '@/modals/DiscardSheet';
import type {ScreenProps} from '@/navigation/ScreenParams';

import {ImportHeader} from './components/ImportHeader';
import {ImportProgress} from './components/ImportProgress';
import {MappingStep} from './components/MappingStep';
import {PreviewStep} from './components/PreviewStep';
import {RefusedStep} from './components/RefusedStep';
import {ResultStep} from './components/ResultStep';
import {SourceStep} from './components/SourceStep';
import {getPreviousStep} from './ImportStep';
import {useImportFlow} from './useImportFlow';
import {useTargetWorld} from './useTargetWorld';

export function ImportScreen({route}: ScreenProps<'Import'>) {
  const flow = useImportFlow();
  const target = useTargetWorld(route.params.worldId);
  const hasPreviousStep =
    flow.step.name !== 'source' && flow.step.name !== 'result';
  const discardGuard = useDiscardGuard(
    !hasPreviousStep && flow.text.trim() !== '',
  );
  useStepBack(hasPreviousStep, () => flow.setStep(getPreviousStep));

  const stepContent = match(flow.step)
    .with({name: 'source'}, () => (
      <SourceStep
        text={flow.text}
        onChangeText={flow.setText}
        onSubmitText={flow.openText}
        onPickFile={flow.pickFile}
      />
    ))
    .with({name: 'refused'}, step => (
      <RefusedStep step={step} onPickFile={flow.pickFile} />
    ))
    .with({name: 'mapping'}, step => (
      <MappingStep
        source={step.source}
        onChange={source => flow.setStep({...step, source})}
        onContinue={() => flow.showPreview(step.source)}
      />
    ))
    .with({name: 'preview'}, step => (
      <PreviewStep
        step={step}
        world={target.world}
        onSelectWorld={target.selectWorld}
        onConfirm={(world, preview) =>
          flow.commitImport(step.source, world, preview)
        }
      />
    ))
    .with({name: 'result'}, step => <ResultStep step={step} />)
    .exhaustive();

  return (
    <ScreenLayout>
      <ImportHeader step={flow.step} />
      {flow.progressTitle === null ? (
        stepContent
      ) : (
        <ImportProgress title={flow.progressTitle} />
      )}
      <DiscardSheet
        {...discardGuard.sheetProps}
        message="The text you typed or pasted hasn’t been imported. Only that text is lost."
      />
    </ScreenLayout>
  );
}
