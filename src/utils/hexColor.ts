import { z } from 'zod';
import { i18n } from '../i18n/i18n';

/** Accepts 3 or 6 digits, with or without `#`. The output is lowercase `#rrggbb`. */
export const hexColorSchema = z
  .string()
  .trim()
  .toLowerCase()
  .overwrite(text =>
    text.replace(/^#?/, '#').replace(/^#(.)(.)(.)$/, '#$1$1$2$2$3$3'),
  )
  .regex(/^#[0-9a-f]{6}$/, { error: () => i18n.t('color.invalid') });
