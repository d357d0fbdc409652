import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { OutputFile } from '../../core/device/files';
import { TileButton } from '../../ui/Button';
import { CardBlock } from '../../ui/Card';
import { FolderIcon, ImageDownIcon, ShareIcon } from '../../ui/icons';
import { space } from '../../ui/theme';
import { suitsPhotos, useSharing } from '../files/use-sharing';

/** What can be done with a finished item. Its children are further tiles. */
export function OutputActions({ outputs, children }: PropsWithChildren<{ outputs: OutputFile[] }>) {
  const { t } = useTranslation();
  const { share, openInFiles, saveToPhotos } = useSharing();
  return (
    <CardBlock style={styles.actions}>
      <TileButton icon={ShareIcon} label={t('files.share')} onPress={() => share(outputs)} />
      {outputs.every(suitsPhotos) && (
        <TileButton
          icon={ImageDownIcon}
          label={t('files.saveToPhotos')}
          onPress={() => saveToPhotos(outputs)}
        />
      )}
      {openInFiles && (
        <TileButton icon={FolderIcon} label={t('files.openInFiles')} onPress={() => openInFiles(outputs)} />
      )}
      {children}
    </CardBlock>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', alignItems: 'flex-start', gap: 0, paddingVertical: space.sm },
});
