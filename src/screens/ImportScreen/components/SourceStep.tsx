import {useSetAtom} from 'jotai';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import Info from 'lucide-react-native/icons/info';

import {toastAtom} from '@/atoms/toast';
import {Button} from '@/components/Button';
import {IconCircle} from '@/components/IconCircle';
import {ListCard} from '@/components/ListCard';
import {ListRow} from '@/components/ListRow';
import {Notice} from '@/components/Notice';
import {ScreenContent} from '@/components/ScreenContent';
import {ScreenFooter} from '@/components/ScreenFooter';
import {Column} from '@/components/Stack';
import {StepTitle} from '@/components/StepTitle';
import {TextButton} from '@/components/TextButton';
import {IMPORT_LIMITS_TEXT} from '@/domain/import/importLimits';
import {useServices} from '@/services/ServicesContext';

import * as S from '../ImportScreen.style';

interface SourceStepProps {
  text: string;
  onChangeText: (text: string) => void;
  onSubmitText: () => void;
  onPickFile: () => void;
}

export function SourceStep({
  text,
  onChangeText,
  onSubmitText,
  onPickFile,
}: SourceStepProps) {
  const {clipboard} = useServices();
  const showToast = useSetAtom(toastAtom);
  const isEmpty = text.trim() === '';

  async function appendClipboardText() {
    const pastedText = await clipboard.getText();
    if (pastedText.trim() === '') {
      showToast({message: 'Nothing to paste. Copy a list or a message first.'});
    } else {
      onChangeText(isEmpty ? pastedText : `${text.trimEnd()}\n${pastedText}`);
    }
  }

  return (
    <>
      <ScreenContent>
        <StepTitle
          title="Bring in your locations"
          subtitle="From a spreadsheet, your notes or a friend’s message. You’ll check them before they’re added."
        />
        <ListCard>
          <ListRow
            aria-label="Choose a file"
            title="Choose a file"
            subtitle="CSV, JSON or plain text"
            leading={<IconCircle icon={FileSpreadsheet} />}
            onPress={onPickFile}
          />
        </ListCard>
        <Column>
          <S.ListTextField
            label="Or paste text"
            placeholder={
              'For example:\nHome: 120 64 -340\nFortress: -45 80 130 (Nether)'
            }
            multiline
            autoCapitalize="none"
            autoCorrect={false}
            value={text}
            onChangeText={onChangeText}
          />
          <TextButton
            label="Paste from clipboard"
            icon={ClipboardPaste}
            onPress={appendClipboardText}
          />
        </Column>
        <Notice
          icon={Info}
          tone="neutral"
          message={`Each location needs a name, X and Z. The rest is optional. Up to ${IMPORT_LIMITS_TEXT} at a time.`}
        />
      </ScreenContent>
      <ScreenFooter>
        <Button label="Continue" isDisabled={isEmpty} onPress={onSubmitText} />
      </ScreenFooter>
    </>
  );
}
