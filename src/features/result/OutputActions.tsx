import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import type { OutputFile } from '../../core/device/files';
import { ActionBar, BarButton } from '../../ui/ActionBar';
import { FolderIcon, ImageDownIcon, ShareIcon } from '../../ui/icons';
import { suitsPhotos, useSharing } from '../files/use-sharing';

/** What can be done with a finished item. Its children are further tiles. */
export function OutputActions({ outputs, children }: PropsWithChildren<{ outputs: OutputFile[] }>) {
  const { t } = useTranslation();
  const { share, openInFiles, saveToPhotos } = useSharing();

  return (
    <ActionBar>
      <BarButton oneWord icon={ShareIcon} label={t('files.share')} onPress={() => share(outputs)} />
      {outputs.every(suitsPhotos) && (
        <BarButton
          icon={ImageDownIcon}
          label={t('files.saveToPhotos')}
          onPress={() => saveToPhotos(outputs)}
        />
      )}
      {openInFiles && (
        <BarButton icon={FolderIcon} label={t('files.openInFiles')} onPress={() => openInFiles(outputs)} />
      )}
      {children}
    </ActionBar>
  );
}
