import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { workflowLimits } from '../../api/workflowTemplates';
import { useMediaPicker } from '../../hooks/media/useMediaPicker';
import type { StepEditor } from '../../hooks/workflows/stepEditor';
import type { PickerSource } from '../../utils/mediaPicker';
import type { StepPhoto } from '../../utils/workflows/answers';
import { PermissionSheet } from '../media/PermissionSheet';
import { Banner, Button, ConfirmSheet } from '../ui';
import { PhotoGrid } from './PhotoGrid';

interface PhotoInputProps {
  stepId: string;
  photos: StepPhoto[];
  editor: StepEditor;
}

export function PhotoInput({ stepId, photos, editor }: PhotoInputProps) {
  const { t } = useTranslation(['workflows', 'common']);
  const { openPicker, permissionSheetProps } = useMediaPicker();
  const [photoToRemove, setPhotoToRemove] = useState<StepPhoto | null>(null);
  const maxCount = workflowLimits.photoCount - photos.length;
  const addPhotos = (source: PickerSource) =>
    editor.addPhotos(stepId, () => openPicker(source, { maxCount }));

  function confirmRemoval() {
    if (photoToRemove) editor.removePhoto(stepId, photoToRemove);
    setPhotoToRemove(null);
  }

  return (
    <>
      <PhotoGrid photos={photos} onRemove={setPhotoToRemove} />
      {maxCount > 0 ? (
        <>
          <Button
            label={t('run.takePhoto')}
            icon="camera-outline"
            variant="inverse"
            onPress={() => addPhotos('photoCamera')}
          />
          <Button
            label={t('run.choosePhotos')}
            icon="images-outline"
            variant="secondary"
            onPress={() => addPhotos('gallery')}
          />
        </>
      ) : (
        <Banner message={t('run.photoLimit', { limit: workflowLimits.photoCount })} />
      )}
      <PermissionSheet {...permissionSheetProps} />
      <ConfirmSheet
        isVisible={photoToRemove !== null}
        title={t('run.removePhotoTitle')}
        description={t('run.removePhotoMessage')}
        confirmLabel={t('common:actions.remove')}
        confirmVariant="destructive"
        onConfirm={confirmRemoval}
        onClose={() => setPhotoToRemove(null)}
      />
    </>
  );
}
