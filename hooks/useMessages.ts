import { PASSWORD_LENGTH } from '@capazo/core/accounts';
import { LIMITS } from '@capazo/core/entities';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { errors } from '@/locales/en/errors';
import { rules } from '@/locales/en/rules';

const FIGURES = {
  ...LIMITS,
  ...PASSWORD_LENGTH,
  megabytes: LIMITS.fileBytes / 2 ** 20,
  megapixels: LIMITS.filePixels / 1e6,
};

const codedSchema = z.object({ code: z.string() });

/** The code of a failure from the API or the store, if it has one. */
export const codeOf = (error: unknown): string | undefined =>
  codedSchema.safeParse(error).data?.code;

const isKeyOf = <Table extends object>(table: Table, key: PropertyKey): key is keyof Table =>
  Object.hasOwn(table, key);

/** Puts errors and broken form rules into the user's words. */
export function useMessages() {
  const { t } = useTranslation();
  return {
    /** Takes anything thrown, or `{ code }`. */
    errorText: (error: unknown): string => {
      const code = codeOf(error) ?? '';
      return t(`errors.${isKeyOf(errors, code) ? code : 'unknown'}`, FIGURES);
    },
    ruleText: (rule = ''): string => t(`rules.${isKeyOf(rules, rule) ? rule : 'invalid'}`, FIGURES),
  };
}
