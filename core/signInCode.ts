/** The code that people type. It is short enough to guess, so a few wrong tries end it. */
export const SHORT_CODE_DIGITS = 6;
export const SHORT_CODE_MINUTES = 10;

/** The code in a link, which no number of guesses finds and so no wrong try spoils. */
export const LONG_CODE_DIGITS = 20;
export const LONG_CODE_MINUTES = 60;

export const inGroups = (longCode: string) => longCode.replace(/\d{4}(?=\d)/g, "$& ");

/** Browsers keep what follows `#` to themselves, so no server or proxy can log it. */
export const signInLink = (publicUrl: string, email: string, code: string) =>
  `${publicUrl}/sign-in#code=${code}&email=${encodeURIComponent(email)}`;

export interface SignInLink {
  email: string;
  code: string;
}

/** Takes what follows a link's `#`, which the app's router may or may not have decoded. */
export function readSignInLink(fragment: unknown): SignInLink | undefined {
  const [, code, email] = /^code=(\d+)&email=(.+)$/.exec(String(fragment)) ?? [];
  if (!code || !email) return undefined;
  try {
    return { code, email: email.includes("@") ? email : decodeURIComponent(email) };
  } catch {
    return undefined;
  }
}

const ADDRESS = /\S*(?:@|%40)[\w.-]*/g;
const CODE = /(?<!\d)(?:\d{4}(?:[\s-]?\d{4}){4}|\d{3}[\s-]?\d{3})(?!\d)/g;

const digitsOf = (text: string) => text.replace(/\D/g, "");

/**
 * The digits that were typed, or the code for `email` in whatever was pasted: a sentence, a link,
 * the whole mail, lines of the terminal. Nothing, if the text holds no code or could mean several.
 */
export function readSignInCode(pasted: string, email: string) {
  const text = pasted.normalize("NFKC").replace(/\p{Cf}/gu, "");
  if (/^[\d\s\p{Pd}]*$/u.test(text)) return digitsOf(text);

  const printed = [...text.matchAll(/(\S+@\S+): *(\d+)/g)].filter(([, to]) => to === email);
  const known = printed.at(-1)?.[2] ?? /#code=(\d+)/.exec(text)?.[1];
  if (known) return known;

  const codes = new Set(text.replace(ADDRESS, " ").match(CODE)?.map(digitsOf));
  const long = [...codes].filter((code) => code.length === LONG_CODE_DIGITS);
  const candidates = long.length > 0 ? long : [...codes];
  return candidates.length === 1 ? candidates[0] : undefined;
}
