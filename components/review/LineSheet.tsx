import { lineTotalOf, mismatchOf, type UnfiledLine } from '@capazo/core/receipts';
import { isTyped } from '@capazo/core/review';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';

import {
  Button,
  IconButton,
  Inline,
  Money,
  Notice,
  OptionList,
  Sheet,
  Text,
} from '@/components/ui';
import { useCategoryOptions } from '@/hooks/useCategoryOptions';
import { useFormat } from '@/hooks/useFormat';

import { LineFields } from './LineFields';
import { Suggestion } from './Suggestion';
import { useLineForm } from './useLineForm';

interface LineTotalProps {
  line: UnfiledLine | undefined;
  currency: string;
  onRecompute: () => void;
}

function LineTotal({ line, currency, onRecompute }: LineTotalProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const computed = line && format.money(lineTotalOf(line), currency);
  return (
    <>
      {line && mismatchOf(lineTotalOf(line), [line]) !== null && (
        <Suggestion
          message={t('review.line.disagrees', {
            printed: format.money(line.lineTotal, currency),
            computed,
          })}
          action={t('review.use', { value: computed })}
          onAccept={onRecompute}
        />
      )}
      <Inline justify="space-between" style={styles.total}>
        <Text weight="medium">{t('review.line.total')}</Text>
        {line && <Money variant="subtitle" amount={line.lineTotal} currency={currency} />}
      </Inline>
    </>
  );
}

interface LineSheetProps {
  line: UnfiledLine;
  currency: string;
  onSave: (line: UnfiledLine) => void;
  /** Absent for a line that is being added. */
  onDelete?: () => void;
  onClose: () => void;
}

export function LineSheet({ line, currency, onSave, onDelete, onClose }: LineSheetProps) {
  const { t } = useTranslation();
  const categories = useCategoryOptions();
  const isNew = !onDelete;
  const form = useLineForm(line, isNew, onSave);
  const [step, setStep] = useState<'fields' | 'category' | 'leaving'>('fields');
  const showFields = () => setStep('fields');

  if (step === 'category') {
    const title = t('review.line.category');
    return (
      <Sheet title={title} onClose={showFields}>
        <OptionList
          title={title}
          options={categories}
          value={form.category}
          onChange={(category) => {
            form.chooseCategory(category);
            showFields();
          }}
        />
      </Sheet>
    );
  }

  const question = (
    <>
      <Notice tone="warning" message={t('review.line.unsaved')} />
      <Inline gap="gap" wrap>
        <Button
          variant="secondary"
          label={t('review.line.leave')}
          onPress={onClose}
          style={styles.action}
        />
        <Button label={t('review.line.keepEditing')} onPress={showFields} style={styles.action} />
      </Inline>
    </>
  );
  const actions = (
    <>
      <LineTotal line={form.priced} currency={currency} onRecompute={form.recompute} />
      <Inline gap="gap">
        {onDelete && (
          <IconButton
            icon="trash-can-outline"
            color="danger"
            label={t('review.line.remove')}
            onPress={onDelete}
          />
        )}
        <Button label={t('common.done')} onPress={form.submit} style={styles.action} />
      </Inline>
    </>
  );
  const isReworded = !isTyped(line) && line.rawName !== '' && form.name !== line.rawName;

  return (
    <Sheet
      title={t(isNew ? 'review.line.add' : 'review.line.edit')}
      onClose={form.isDirty ? () => setStep('leaving') : onClose}
      footer={step === 'leaving' ? question : actions}
    >
      <LineFields
        control={form.control}
        category={form.category}
        focusName={isNew && form.name === ''}
        nameHint={isReworded ? t('review.line.printedAs', { name: line.rawName }) : undefined}
        onPickCategory={() => {
          Keyboard.dismiss();
          setStep('category');
        }}
        onSubmit={form.submit}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({ action: { flexGrow: 1 }, total: { minHeight: 32 } });
