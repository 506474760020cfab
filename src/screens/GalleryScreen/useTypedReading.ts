import {zodResolver} from '@hookform/resolvers/zod';
import {useForm} from 'react-hook-form';
import {z} from 'zod';

import {formatCoordinateTexts} from '@/domain/format/formatCoordinateTexts';
import type {CaptureFlow} from '@/hooks/useCaptureFlow';
import {useDiscardGuard} from '@/hooks/useDiscardGuard';
import type {CoordinateReading} from '@/models/coordinateReading';
import {playerCoordinateTextsSchema} from '@/models/coordinateText';
import {type Dimension, dimensionSchema} from '@/models/dimension';
import type {PickedImage} from '@/models/screenshot';

/** Y has a player's range here. The location form applies its own. */
const typedReadingSchema = z
  .object({
    coordinates: playerCoordinateTextsSchema,
    dimension: dimensionSchema,
    facingDeg: z.number().nullable(),
    biome: z.string().nullable(),
  })
  .transform(({coordinates, ...fields}) => ({...coordinates, ...fields}));

function createFormValues(
  reading: CoordinateReading | null,
  defaultDimension: Dimension,
): z.input<typeof typedReadingSchema> {
  return {
    coordinates: formatCoordinateTexts(reading),
    dimension: reading?.dimension ?? defaultDimension,
    facingDeg: reading?.facingDeg ?? null,
    biome: reading?.biome ?? null,
  };
}

export type TypedReading = ReturnType<typeof useTypedReading>;

/** The form in which the player types or corrects the coordinates that `image` shows. */
export function useTypedReading(
  flow: CaptureFlow,
  image: PickedImage,
  initialReading: CoordinateReading | null,
) {
  const form = useForm({
    resolver: zodResolver(typedReadingSchema),
    values: createFormValues(initialReading, flow.defaultDimension),
  });
  const {disableGuard, sheetProps} = useDiscardGuard(form.formState.isDirty);

  return {
    form,
    discardSheetProps: sheetProps,
    applyReading(reading: CoordinateReading) {
      form.reset(createFormValues(reading, form.getValues('dimension')), {
        keepDefaultValues: true,
      });
    },
    submitLocation: form.handleSubmit(reading => {
      disableGuard();
      flow.openForm({reading, image});
    }),
    submitPosition: form.handleSubmit(reading => {
      if (flow.savePosition(reading)) {
        disableGuard();
        flow.closeCaptureScreens();
      }
    }),
  };
}
