import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorMessage, getErrorStatus } from '../../../api/errors';
import { photoUploadApi } from '../../../api/photoUpload';
import type { PickedPhoto } from '../../../services/types';

export interface PhotoUpload {
  photo: PickedPhoto;
  status: 'waiting' | 'uploading' | 'failed';
  errorMessage?: string;
}

export interface PhotoUploads {
  /** The photos that the server has not stored yet. */
  uploads: PhotoUpload[];
  /** Uploads one at a time. Also retries a failed photo. */
  uploadPhotos: (photos: PickedPhoto[]) => Promise<void>;
  dismissUpload: (photo: PickedPhoto) => void;
}

export function usePhotoUploads(): PhotoUploads {
  const { t } = useTranslation();
  const [uploadFile] = photoUploadApi.useUploadPhotoFileMutation();
  const [uploads, setUploads] = useState<PhotoUpload[]>([]);

  function updateUpload(update: PhotoUpload): void {
    setUploads((current) =>
      current.map((upload) => (upload.photo === update.photo ? update : upload)),
    );
  }

  function dismissUpload(photo: PickedPhoto): void {
    setUploads((current) => current.filter((upload) => upload.photo !== photo));
  }

  async function uploadPhotos(photos: PickedPhoto[]): Promise<void> {
    photos.forEach(dismissUpload);
    setUploads((current) => [
      ...current,
      ...photos.map((photo): PhotoUpload => ({ photo, status: 'waiting' })),
    ]);
    for (const photo of photos) {
      updateUpload({ photo, status: 'uploading' });
      const { error } = await uploadFile(photo);
      if (!error) {
        dismissUpload(photo);
        continue;
      }
      const errorMessage =
        getErrorStatus(error) === 413 ? t('showcase.tooLarge') : getErrorMessage(error, t);
      updateUpload({ photo, status: 'failed', errorMessage });
    }
  }

  return { uploads, uploadPhotos, dismissUpload };
}
