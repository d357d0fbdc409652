import { useTranslation } from 'react-i18next';
import type { LocalFile } from '../../../core/device/files';
import { excerpt } from '../../../core/excerpt';
import type { Problem } from '../../../core/problems';
import { isTyped } from '../../../core/tools/source';
import { describeProblem } from '../../../locales/i18n';
import { Button, IconButton } from '../../../ui/Button';
import { Card } from '../../../ui/Card';
import { ClipboardPasteIcon, FileIcon, FolderOpenIcon, XIcon } from '../../../ui/icons';
import { InlineNotice } from '../../../ui/Notice';
import { Row } from '../../../ui/Row';
import { usePick } from '../../files/use-pick';
import { ToolField } from './ToolField';

interface Given {
  text: string;
  file?: LocalFile;
}

interface Props {
  label: string;
  placeholder: string;
  input: Given;
  problem?: Problem;
  onChange: (given: Given) => void;
}

/** Text to edit, or in its place a picked file, or text that is too long for a field to hold. */
export function SourceField({ input: { text, file }, onChange, ...field }: Props) {
  const { t } = useTranslation();
  const pick = usePick(([picked]) => onChange({ text: '', file: picked }));
  const { label, problem } = field;

  if (isTyped(file ?? text)) {
    return (
      <>
        <ToolField {...field} multiline text={text} onChange={(typed) => onChange({ text: typed })} />
        {!text && <Button {...pick.files} variant="soft" icon={FolderOpenIcon} />}
      </>
    );
  }
  const clear = () => onChange({ text: '', file: undefined });
  return (
    <>
      <Card>
        <Row
          icon={file ? FileIcon : ClipboardPasteIcon}
          title={file?.name ?? excerpt(text)}
          titleLines={1}
          subtitle={
            file ? t('files.size', { bytes: file.size }) : t('typedTools.characters', { count: text.length })
          }
          actions={<IconButton icon={XIcon} label={t('typedTools.clear', { label })} onPress={clear} />}
        />
      </Card>
      {problem && <InlineNotice tone="danger" message={describeProblem(t, problem)} />}
    </>
  );
}
