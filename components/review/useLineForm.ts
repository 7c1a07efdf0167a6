import type { CategoryKey } from '@capazo/core/categories';
import { lineTotalOf, type UnfiledLine } from '@capazo/core/receipts';
import { editLine, knownCategory, lineFormOf, lineFormSchema } from '@capazo/core/review';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { useFormat } from '@/hooks/useFormat';
import { selectCatalogue, useAppSelector } from '@/store';

/** One line's fields, and the line that they make so far. */
export function useLineForm(
  line: UnfiledLine,
  isNew: boolean,
  onSave: (line: UnfiledLine) => void,
) {
  const { locale } = useFormat();
  const catalogue = useAppSelector(selectCatalogue);
  const [base, setBase] = useState(line);
  const [chosenCategory, chooseCategory] = useState<CategoryKey>();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(lineFormSchema),
    defaultValues: lineFormOf(line, locale),
  });

  const { name = '', ...figures } = useWatch({ control });
  const category =
    chosenCategory ?? (isNew ? knownCategory(name, catalogue) : undefined) ?? line.categoryId;
  // The total shows as soon as the figures make one, with or without a name.
  const { data: edit } = lineFormSchema.safeParse({ ...figures, name: line.id });

  return {
    control,
    name: name.trim(),
    category,
    chooseCategory,
    priced: edit && editLine(base, edit),
    isDirty: formState.isDirty || base !== line || chosenCategory !== undefined,
    /** Gives up a printed total that the line's own figures do not make. */
    recompute: () => setBase({ ...line, lineTotal: lineTotalOf(line) }),
    submit: () =>
      void handleSubmit((done) => onSave({ ...editLine(base, done), categoryId: category }))(),
  };
}
