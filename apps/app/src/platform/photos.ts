import { File } from 'expo-file-system'
import * as ImagePicker from 'expo-image-picker'
import type { PickedFile } from './files'

// An iPhone keeps its photos as HEIC, which the server does not take.
const AS_JPEG = {
  quality: 0.8,
  preferredAssetRepresentationMode: ImagePicker.UIImagePickerPreferredAssetRepresentationMode.Compatible,
}

interface Photos {
  take: () => Promise<PickedFile | 'refused' | null>
  choose: () => Promise<PickedFile | null>
}

/** Null in a browser, whose file picker offers the camera by itself. */
export const photos: Photos | null = {
  async take() {
    const { granted } = await ImagePicker.requestCameraPermissionsAsync()
    return granted ? fileOf(await ImagePicker.launchCameraAsync(AS_JPEG)) : 'refused'
  },
  choose: async () => fileOf(await ImagePicker.launchImageLibraryAsync(AS_JPEG)),
}

function fileOf({ assets }: ImagePicker.ImagePickerResult): PickedFile | null {
  if (!assets?.[0]) return null
  const file = new File(assets[0].uri)
  return { name: 'Photo.jpg', bytes: file.size, content: file }
}
