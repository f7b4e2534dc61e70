import { z } from 'zod';

interface NumberRule {
  min: number;
  max: number;
  whole?: boolean;
  /** Shown for anything else, so it should name the field and the range. */
  message: string;
}

/** A number as people type it, with a point or a comma. Forms such as `1e3` and `0x10` give null. */
export function parseDecimal(text: string): number | null {
  const plain = text.trim().replace('−', '-').replace(',', '.');
  return /^[-+]?(\d+\.?\d*|\.\d+)$/.test(plain) ? Number(plain) : null;
}

function readNumber(
  text: string,
  { min, max, whole, message }: NumberRule,
  context: z.RefinementCtx,
): number {
  const value = parseDecimal(text);
  // "1,200" is 1200 in Britain and 1.2 in Germany. Where both are in range, only the user can say which.
  if (value !== null && /^[1-9]\d{0,2}[.,]\d{3}$/.test(text.trim()) && value * 1000 <= max) {
    const digits = text.trim().replace(/[.,]/, '');
    context.addIssue({
      code: 'custom',
      message: `“${text.trim()}” can be read two ways. Type ${digits}${whole ? '' : ', or use fewer decimals'}.`,
    });
  } else if (value === null || value < min || value > max || (whole && /[.,]/.test(text))) {
    context.addIssue({ code: 'custom', message });
  }
  return value ?? z.NEVER;
}

/** The schema of a text field that must hold a number. */
export function numberField(rule: NumberRule): z.ZodType<number, string> {
  return z.string().transform((text, context) => readNumber(text, rule, context));
}

/** The same, but a blank field gives null. */
export function optionalNumberField(rule: NumberRule): z.ZodType<number | null, string> {
  return z.string().transform((text, context) => (text.trim() ? readNumber(text, rule, context) : null));
}

/** What a text field shows for a stored number. */
export function numberText(value: number | null): string {
  return value === null ? '' : String(value);
}
