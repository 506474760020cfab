import type {PickedImage} from '@/models/screenshot';

export type ImagePickerResult =
  | {status: 'picked'; images: PickedImage[]}
  | {status: 'cancelled'}
  | {status: 'denied'}
  | {status: 'failed'};

export interface ImagePicker {
  pickImages(selectionLimit: number): Promise<ImagePickerResult>;
}
