import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import {useState} from 'react';

import licenses from '@/assets/licenses.json';
import {AppText} from '@/components/AppText';
import {Divider} from '@/components/Card';
import {Icon} from '@/components/Icon';
import {ListRow} from '@/components/ListRow';
import {Column} from '@/components/Stack';
import {BottomSheet, type SheetVisibilityProps} from '@/modals/BottomSheet';

import * as S from '../SettingsScreen.style';

function LicenseRow({name, license, text}: (typeof licenses)[number]) {
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <>
      <Divider />
      <ListRow
        aria-expanded={isExpanded}
        title={name}
        subtitle={license}
        trailing={
          <Icon
            icon={isExpanded ? ChevronUp : ChevronDown}
            color="secondaryText"
            size={20}
          />
        }
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && (
        <S.RowDetail>
          <AppText variant="caption" weight="regular" color="secondaryText">
            {text}
          </AppText>
        </S.RowDetail>
      )}
    </>
  );
}

export function LicensesSheet(props: SheetVisibilityProps) {
  return (
    <BottomSheet {...props} title="Open-source licenses" isFullHeight>
      <AppText variant="secondary" color="secondaryText">
        Wayblock is made with the Pretendard typeface, Lucide icons and these
        libraries.
      </AppText>
      <Column>
        {licenses.map(entry => (
          <LicenseRow key={entry.name} {...entry} />
        ))}
      </Column>
    </BottomSheet>
  );
}
