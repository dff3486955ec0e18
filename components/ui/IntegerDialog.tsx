import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type TextInputInstance, View } from 'react-native';
import { useAnnouncement } from '@/hooks/use-announcement';
import { type IntegerRange, parseIntegerInRange } from '@/lib/numbers/parse-integer';
import { layout } from '@/theme/layout';
import { AppText } from './AppText';
import { Dialog } from './Dialog';
import { TextField } from './TextField';

interface IntegerDialogProps {
  title: string;
  message?: string;
  fields: { label: string; initialValue: number; range: IntegerRange }[];
  /** Checks the fields together; returns the message to show, or null if they are valid. */
  findError?(values: number[]): string | null;
  onSubmit(values: number[]): void;
  onClose(): void;
}

/** Whole-number fields side by side. Invalid input gets a message and submits nothing. */
export function IntegerDialog({
  fields,
  findError,
  onSubmit,
  onClose,
  ...heading
}: IntegerDialogProps) {
  const { t } = useTranslation();
  const [texts, setTexts] = useState(fields.map((field) => String(field.initialValue)));
  const fieldRef = useRef<TextInputInstance>(null);
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const values = fields.map((field, index) => parseIntegerInRange(texts[index] ?? '', field.range));
  const validValues = values.filter((value) => value !== null);
  const areFieldsValid = validValues.length === fields.length;
  const combinedError = areFieldsValid ? findError?.(validValues) : null;
  useAnnouncement((wasSubmitted && combinedError) || undefined);

  const submitValues = () => {
    setWasSubmitted(true);
    if (!areFieldsValid || combinedError) return;
    onSubmit(validValues);
    onClose();
  };

  return (
    <Dialog
      {...heading}
      fieldRef={fieldRef}
      confirmLabel={t('common.done')}
      onConfirm={submitValues}
      onCancel={onClose}
    >
      <View style={[layout.row, { alignItems: 'flex-start' }]}>
        {fields.map((field, index) => (
          <View key={field.label} style={layout.fill}>
            <TextField
              label={field.label}
              value={texts[index] ?? ''}
              inputMode="numeric"
              ref={index === 0 ? fieldRef : undefined}
              selectTextOnFocus
              errorMessage={
                wasSubmitted && values[index] === null
                  ? t('common.wholeNumberExpected', { ...field.range })
                  : undefined
              }
              onChangeText={(text) =>
                setTexts(texts.map((other, otherIndex) => (otherIndex === index ? text : other)))
              }
              onSubmitEditing={submitValues}
            />
          </View>
        ))}
      </View>
      {wasSubmitted && combinedError ? (
        <AppText role="alert" variant="small" color="error">
          {combinedError}
        </AppText>
      ) : null}
    </Dialog>
  );
}
