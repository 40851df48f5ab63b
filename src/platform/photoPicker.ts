import {stat} from '@dr.pogodin/react-native-fs';
import {MAX_LICENCE_PHOTO_BYTES} from '@waybill/contract';
import {
  launchCamera,
  launchImageLibrary,
  type OptionsCommon,
} from 'react-native-image-picker';
import type {PhotoPicker, PhotoResult, PhotoSource} from '@/shared/services';

// iOS calls a HEIC file "image/jpg", and converts it only when it is told to resize.
const OPTIONS: OptionsCommon = {
  mediaType: 'photo',
  maxWidth: 1600,
  maxHeight: 1600,
  quality: 0.8,
  assetRepresentationMode: 'compatible',
};

async function pick(source: PhotoSource): Promise<PhotoResult> {
  const launch = source === 'camera' ? launchCamera : launchImageLibrary;
  const {didCancel, errorCode, assets} = await launch(OPTIONS);
  if (didCancel) {
    return {outcome: 'cancelled'};
  }
  // Android cannot upload a file part that has no type.
  const {uri, type = 'image/jpeg'} = assets?.[0] ?? {};
  if (!uri) {
    return {outcome: errorCode === 'permission' ? 'denied' : 'failed'};
  }
  if ((await stat(uri)).size > MAX_LICENCE_PHOTO_BYTES) {
    return {outcome: 'tooLarge'};
  }
  return {
    outcome: 'picked',
    photo: {
      uri,
      appendTo: (form, field) =>
        form.append(field, {uri, type, name: 'licence.jpg'}),
    },
  };
}

export const photoPicker: PhotoPicker = {
  pick: source => pick(source).catch(() => ({outcome: 'failed'})),
};
