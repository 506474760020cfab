import {useSetAtom} from 'jotai';
import {useWindowDimensions} from 'react-native';
import styled from 'styled-components/native';

import {toastAtom} from '@/atoms/toast';
import {parseCoordinateText} from '@/domain/scan/parseCoordinateText';
import type {CoordinateReading} from '@/models/coordinateReading';
import {AXES, type Axis} from '@/models/coordinates';
import type {CoordinateTexts} from '@/models/coordinateText';
import {useServices} from '@/services/ServicesContext';

import {FieldError} from './FieldError';
import {SectionLabel} from './Section';
import {SignedNumberInput} from './SignedNumberInput';
import {Column, Row, Spacer} from './Stack';
import {TextButton} from './TextButton';

/** The width of an input's axis label, ± key and border. */
const INPUT_CHROME_WIDTH = 54;
const DIGIT_WIDTH = 10.2;
const MIN_DIGIT_COUNT = 3;
const MULTIPLE_NUMBERS_PATTERN = /\d\D*[\s/:]\D*\d|,.+,/;

interface CoordinateFieldsProps {
  value: CoordinateTexts;
  errors?: Partial<Record<Axis, {message?: string}>>;
  onChange: (texts: CoordinateTexts) => void;
  /** Called by Paste, and when a whole coordinate is pasted into one input. */
  onPaste: (reading: CoordinateReading) => void;
  onScan?: () => void;
  onPickImage?: () => void;
}

/** The X, Y and Z inputs. They wrap onto more rows rather than clip a long value. */
export function CoordinateFields({
  value,
  errors,
  onChange,
  onPaste,
  onScan,
  onPickImage,
}: CoordinateFieldsProps) {
  const {clipboard} = useServices();
  const {fontScale} = useWindowDimensions();
  const showToast = useSetAtom(toastAtom);

  async function pasteClipboard() {
    const reading = parseCoordinateText(await clipboard.getText());
    if (reading) {
      onPaste(reading);
    } else {
      showToast({message: 'No coordinates on the clipboard. Copy them first.'});
    }
  }

  async function handleChangeText(axis: Axis, text: string) {
    onChange({...value, [axis]: text});
    if (!MULTIPLE_NUMBERS_PATTERN.test(text)) {
      return;
    }
    // The input joins pasted text to its previous digits, so the clipboard is the reliable source.
    const clipboardText = (await clipboard.getText()).trim();
    const isFromClipboard =
      clipboardText !== '' && text.includes(clipboardText);
    const reading = parseCoordinateText(isFromClipboard ? clipboardText : text);
    if (reading) {
      onPaste(reading);
    }
  }

  function getInputWidth(axis: Axis): number {
    const digitCount = Math.max(value[axis].length, MIN_DIGIT_COUNT);
    return INPUT_CHROME_WIDTH + digitCount * DIGIT_WIDTH * fontScale;
  }

  return (
    <Column $gap={6}>
      <LabelRow $gap={10}>
        <SectionLabel>Coordinates</SectionLabel>
        <Spacer />
        <TextButton label="Paste" onPress={pasteClipboard} />
        {onPickImage && <TextButton label="Gallery" onPress={onPickImage} />}
        {onScan && <TextButton label="Scan" onPress={onScan} />}
      </LabelRow>
      <Row $gap={8} $wrap>
        {AXES.map(axis => (
          <InputCell key={axis} style={{flexBasis: getInputWidth(axis)}}>
            <SignedNumberInput
              label={axis.toUpperCase()}
              value={value[axis]}
              hasError={errors?.[axis] !== undefined}
              onChangeText={text => handleChangeText(axis, text)}
            />
          </InputCell>
        ))}
      </Row>
      {AXES.map(axis => (
        <FieldError key={axis} message={errors?.[axis]?.message} />
      ))}
    </Column>
  );
}

/** The negative margin offsets the touch height of the buttons. */
const LabelRow = styled(Row)`
  margin: -12px 0 -8px;
`;

const InputCell = styled.View`
  flex-grow: 1;
  flex-shrink: 1;
`;
