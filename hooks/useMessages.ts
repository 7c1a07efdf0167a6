import { PASSWORD_LENGTH } from '@capazo/core/accounts';
import { LIMITS } from '@capazo/core/entities';
import { useTranslation } from 'react-i18next';

import { rules } from '@/locales/en/rules';
import { errorCodeOf, knownCode } from '@/services/errors';

const FIGURES = {
  ...LIMITS,
  ...PASSWORD_LENGTH,
  megabytes: LIMITS.fileBytes / 2 ** 20,
  megapixels: LIMITS.filePixels / 1e6,
};

const isRule = (key: string): key is keyof typeof rules => Object.hasOwn(rules, key);

/** Puts errors and broken form rules into the user's words. */
export function useMessages() {
  const { t } = useTranslation();
  const codeText = (code: string | null): string => t(`errors.${knownCode(code)}`, FIGURES);
  return {
    codeText,
    errorText: (thrown: unknown): string => codeText(errorCodeOf(thrown)),
    ruleText: (rule = ''): string => t(`rules.${isRule(rule) ? rule : 'invalid'}`, FIGURES),
  };
}
