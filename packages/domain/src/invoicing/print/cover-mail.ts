import { present } from '../../locale/present';
import type { Snapshot } from '../snapshot';
import { footerOf } from './parties';
import { termsOf } from './printable';
import { type Voice, voiceOf } from './voice';

/** As a business letter, a mail to a customer needs the legal footer too. */
export function businessMail(seller: Snapshot['seller'], voice: Voice, name: string, body: string[][]) {
  const { words } = voice;
  const paragraphs = [
    [words.mailGreeting],
    ...body,
    [words.mailClosing, seller.name],
    present('-- ', ...footerOf({ seller }, voice).map((column) => column.join(' · ')), seller.legalFooter),
  ];
  return {
    subject: words.mailSubject(name, seller.name),
    text: paragraphs.map((lines) => lines.join('\n')).join('\n\n'),
  };
}

/** The mail that carries an issued document. */
export function coverMailOf(snapshot: Snapshot): { subject: string; text: string } {
  const voice = voiceOf(snapshot);
  const { words, formats } = voice;
  const name = `${words.kinds[snapshot.kind]} ${snapshot.number}`;
  const attached = words.mailAttached(name, formats.date(snapshot.issueDate));
  return businessMail(snapshot.seller, voice, name, [[attached], termsOf(snapshot, voice)]);
}
