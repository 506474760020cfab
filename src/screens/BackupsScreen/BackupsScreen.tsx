import {CommonActions} from '@react-navigation/native';
import {match} from 'ts-pattern';

import {ScreenHeader} from '@/components/ScreenHeader';
import {ScreenLayout} from '@/components/ScreenLayout';
import {useStepBack} from '@/hooks/useStepBack';
import type {ScreenProps} from '@/navigation/ScreenParams';

import {BackupContents} from './components/BackupContents';
import {BackupsOverview} from './components/BackupsOverview';
import {RestoreSuccess} from './components/RestoreSuccess';
import {TransferFailure} from './components/TransferFailure';
import {TransferProgress} from './components/TransferProgress';
import {WrittenBackup} from './components/WrittenBackup';
import {useBackupsFlow} from './useBackupsFlow';

export function BackupsScreen({navigation, route}: ScreenProps<'Backups'>) {
  const flow = useBackupsFlow(route.params);
  // A transfer that another screen started goes back to that screen.
  const startsAtOverview = !route.params.worldId && !route.params.document;
  const hasPreviousStep =
    flow.step.name !== 'overview' && flow.step.name !== 'restored';
  useStepBack(startsAtOverview && hasPreviousStep, flow.closeStep);

  function handleRestored(message: string) {
    flow.showRestored(message);
    // The screens between Worlds and this one can refer to a world that the restore removed.
    navigation.dispatch(state => {
      const routes = state.routes.filter(
        ({key}, index) => index === 0 || key === route.key,
      );
      return CommonActions.reset({...state, routes, index: routes.length - 1});
    });
  }

  return (
    <ScreenLayout>
      <ScreenHeader title="Backups" />
      {match(flow.step)
        .with({name: 'overview'}, () => (
          <BackupsOverview
            onBackup={flow.startBackup}
            onRestore={flow.startRestore}
          />
        ))
        .with({name: 'progress'}, step => (
          <TransferProgress step={step} onClose={flow.closeStep} />
        ))
        .with({name: 'written'}, step => (
          <WrittenBackup step={step} onClose={flow.closeStep} />
        ))
        .with({name: 'contents'}, step => (
          <BackupContents step={step} onRestored={handleRestored} />
        ))
        .with({name: 'restored'}, ({message}) => (
          <RestoreSuccess message={message} />
        ))
        .with({name: 'failed'}, step => (
          <TransferFailure step={step} onClose={flow.closeStep} />
        ))
        .exhaustive()}
    </ScreenLayout>
  );
}
