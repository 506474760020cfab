import {useEffect, useEffectEvent, useRef, useState} from 'react';

import type {CoordinateReading} from '@/models/coordinateReading';
import {isImageTooLarge} from '@/models/imageLimits';
import type {PickedImage} from '@/models/screenshot';
import {useAppNavigation} from '@/navigation/useAppNavigation';
import type {ImagePickerResult} from '@/services/ImagePicker';
import {useServices} from '@/services/ServicesContext';

import {readScreenshot, type ScreenshotResult} from './readScreenshot';

export type NoImageStatus = 'picking' | 'denied' | 'undecodable' | 'oversized';

export type ImageState =
  | {status: 'reading'; image: PickedImage; reading: null}
  | {status: 'found'; image: PickedImage; reading: CoordinateReading}
  | {status: 'typing'; image: PickedImage; reading: CoordinateReading | null};

type GalleryState = {status: NoImageStatus} | ImageState;

function getPickedState(result: ImagePickerResult): GalleryState {
  const image = result.status === 'picked' ? result.images[0] : undefined;
  if (image === undefined) {
    return {status: result.status === 'denied' ? 'denied' : 'undecodable'};
  }
  return isImageTooLarge(image)
    ? {status: 'oversized'}
    : {status: 'reading', image, reading: null};
}

function getReadState(
  image: PickedImage,
  result: ScreenshotResult,
): GalleryState {
  if (result === 'undecodable') {
    return {status: 'undecodable'};
  }
  return result === null
    ? {status: 'typing', image, reading: null}
    : {status: 'found', image, reading: result};
}

/** Opens the image picker on mount, and reads each picked image. */
export function useGalleryImport() {
  const navigation = useAppNavigation();
  const services = useServices();
  const [state, setState] = useState<GalleryState>({status: 'picking'});
  const isPickerOpenRef = useRef(false);

  /** Cancelling the first pick leaves the screen. Cancelling a later one changes nothing. */
  async function pickImage() {
    if (isPickerOpenRef.current) {
      return;
    }
    isPickerOpenRef.current = true;
    const result = await services.imagePicker.pickImages(1);
    isPickerOpenRef.current = false;
    if (result.status !== 'cancelled') {
      setState(getPickedState(result));
    } else if (state.status === 'picking' && navigation.isFocused()) {
      navigation.goBack();
    }
  }

  const pickFirstImage = useEffectEvent(pickImage);
  useEffect(() => {
    pickFirstImage();
  }, []);

  useEffect(() => {
    if (state.status !== 'reading') {
      return;
    }
    const controller = new AbortController();
    readScreenshot(services, state.image, controller.signal).then(result => {
      if (!controller.signal.aborted) {
        setState(getReadState(state.image, result));
      }
    });
    return () => controller.abort();
  }, [services, state]);

  function editReading() {
    if (state.status === 'found') {
      setState({...state, status: 'typing'});
    }
  }

  return {state, pickImage, editReading};
}
