import { tokenizeText, type Token } from '@/modules/grading/logic/alignWords';
import { removeApostrophes, stripDiacritics } from '@/modules/grading/logic/normalize';

/** Returns the words of `text`. A leading `yok` is the interjection, so its key is `hayır`. */
export function tokenizeReply(text: string): Token[] {
  return tokenizeText(text, 'tr', true).map((token, index) =>
    index === 0 && token.key === 'yok' ? { ...token, key: 'hayır' } : token
  );
}

/** Returns the key of `token` without diacritics or apostrophes. */
export function getPlainWord(token: Token | undefined): string {
  return removeApostrophes(stripDiacritics(token?.key ?? ''));
}
