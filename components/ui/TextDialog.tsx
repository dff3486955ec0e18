import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInputInstance, TextInputProps } from 'react-native';
import { Dialog } from './Dialog';
import { TextField } from './TextField';

interface TextDialogProps
  extends Pick<TextInputProps, 'maxLength' | 'multiline' | 'autoCapitalize' | 'autoComplete'> {
  title: string;
  label: string;
  initialText: string;
  /** When this rejects, the dialog keeps the text and says that it was not saved. */
  onSave(text: string): Promise<unknown>;
  onClose(): void;
}

export function TextDialog({ title, initialText, onSave, onClose, ...field }: TextDialogProps) {
  const { t } = useTranslation();
  const [text, setText] = useState(initialText);
  const fieldRef = useRef<TextInputInstance>(null);
  const [hasFailed, setHasFailed] = useState(false);
  const saveText = () => onSave(text.trim()).then(onClose, () => setHasFailed(true));
  return (
    <Dialog
      title={title}
      fieldRef={fieldRef}
      confirmLabel={t('common.save')}
      onConfirm={saveText}
      onCancel={onClose}
    >
      <TextField
        {...field}
        ref={fieldRef}
        value={text}
        errorMessage={hasFailed ? t('common.saveFailed') : undefined}
        onChangeText={setText}
        onSubmitEditing={field.multiline ? undefined : saveText}
      />
    </Dialog>
  );
}
