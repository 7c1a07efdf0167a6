export const rules = {
  invalid: 'Check this value.',
  empty: 'Fill this in.',
  email_invalid: 'Enter a valid email address.',
  password_short: 'Use at least {{min}} characters.',
  password_long: 'Use at most {{max}} characters.',
  passwords_differ: 'The two passwords do not match.',
  consent_required: 'Your consent is required to create an account.',
  not_a_number: 'Enter a number, such as 1.50.',
  too_many_decimals: 'That has too many decimals.',
  ambiguous: 'That could be decimals or thousands. Use two decimals, or no separator.',
  too_large: 'That number is too large.',
  name_long: 'Use at most {{nameLength}} characters.',
};
