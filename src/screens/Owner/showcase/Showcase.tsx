import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { useRemovePhotoMutation, useReorderPhotosMutation } from '../../../api/generated';
import { Caption } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { RowGroup } from '../../../components/Card';
import { EmptyState } from '../../../components/EmptyState';
import { FieldError } from '../../../components/FieldError';
import { IconButton } from '../../../components/IconButton';
import { SectionHeader } from '../../../components/SectionHeader';
import { TextButton } from '../../../components/TextButton';
import { showToast } from '../../../components/Toast';
import { useRequestFeedback } from '../../../modules/connection/useRequestFeedback';
import { usePhotoUrl } from '../../../modules/shops/usePhotoUrl';
import { useServices } from '../../../services/ServicesContext';
import { layout, RADIUS } from '../../../theme/layout';
import { useColors } from '../../../theme/ThemeContext';
import type { PhotoUpload, PhotoUploads } from './usePhotoUploads';

const MAX_PHOTO_COUNT = 8;

function StoredPhotoRow({ photo, photos }: { photo: string; photos: string[] }): ReactElement {
  const { t } = useTranslation();
  const reportOutcome = useRequestFeedback();
  const getPhotoUrl = usePhotoUrl();
  const [reorderPhotos] = useReorderPhotosMutation();
  const [removePhoto] = useRemovePhotoMutation();
  const index = photos.indexOf(photo);
  const number = index + 1;

  function moveTo(newIndex: number): void {
    const reorderedPhotos = photos.filter((other) => other !== photo);
    reorderedPhotos.splice(newIndex, 0, photo);
    void reportOutcome(reorderPhotos(reorderedPhotos));
  }

  return (
    <View style={layout.listRow}>
      <View style={layout.fill}>
        <Image
          source={getPhotoUrl(photo)}
          accessible
          accessibilityLabel={t('shop.photo', { number, total: photos.length })}
          style={styles.thumbnail}
        />
      </View>
      <IconButton
        icon="arrow-up"
        label={t('showcase.moveUp', { number })}
        isDisabled={index === 0}
        onPress={() => moveTo(index - 1)}
      />
      <IconButton
        icon="arrow-down"
        label={t('showcase.moveDown', { number })}
        isDisabled={number === photos.length}
        onPress={() => moveTo(index + 1)}
      />
      <IconButton
        icon="trash-outline"
        color="negative"
        label={t('showcase.remove', { number })}
        onPress={() => reportOutcome(removePhoto(photo.slice(photo.lastIndexOf('/') + 1)))}
      />
    </View>
  );
}

function UploadRow({
  upload: { photo, status, errorMessage },
  photoUploads,
}: {
  upload: PhotoUpload;
  photoUploads: PhotoUploads;
}): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <View style={layout.listRow}>
      <Image source={photo.uri} alt="" style={[styles.thumbnail, styles.pendingThumbnail]} />
      {status === 'failed' ? (
        <>
          <View style={styles.failure}>
            <FieldError message={errorMessage} />
            <TextButton
              label={t('common.retry')}
              onPress={() => photoUploads.uploadPhotos([photo])}
            />
          </View>
          <IconButton
            icon="close"
            label={t('common.cancel')}
            onPress={() => photoUploads.dismissUpload(photo)}
          />
        </>
      ) : (
        <>
          <Caption variant="label" style={layout.fill}>
            {t(`showcase.${status}`)}
          </Caption>
          {status === 'uploading' && <ActivityIndicator color={colors.accent} />}
        </>
      )}
    </View>
  );
}

export function Showcase({
  photos,
  photoUploads,
}: {
  photos: string[];
  photoUploads: PhotoUploads;
}): ReactElement {
  const { t } = useTranslation();
  const { photoPicker } = useServices();
  const photoCount = photos.length + photoUploads.uploads.length;

  function addPhotos(): void {
    photoPicker
      .pickPhotos(MAX_PHOTO_COUNT - photoCount)
      .then(photoUploads.uploadPhotos, () =>
        showToast({ kind: 'error', message: t('showcase.pickError') }),
      );
  }

  if (photoCount === 0) {
    return (
      <EmptyState
        icon="images"
        title={t('shop.noPhotos')}
        message={t('showcase.emptyMessage')}
        action={{ label: t('showcase.add'), onPress: addPhotos }}
      />
    );
  }
  return (
    <>
      <SectionHeader icon="images" title={t('showcase.photos')}>
        <Caption>
          {photos.length} / {MAX_PHOTO_COUNT}
        </Caption>
      </SectionHeader>
      <RowGroup>
        {photos.map((photo) => (
          <StoredPhotoRow key={photo} photo={photo} photos={photos} />
        ))}
        {photoUploads.uploads.map((upload) => (
          <UploadRow key={upload.photo.uri} upload={upload} photoUploads={photoUploads} />
        ))}
      </RowGroup>
      <Button
        icon="add"
        label={t('showcase.add')}
        isDisabled={photoCount >= MAX_PHOTO_COUNT}
        onPress={addPhotos}
      />
    </>
  );
}

const styles = StyleSheet.create({
  thumbnail: { width: 96, height: 64, borderRadius: RADIUS.badge },
  pendingThumbnail: { opacity: 0.5 },
  failure: { flex: 1, alignItems: 'flex-start' },
});
