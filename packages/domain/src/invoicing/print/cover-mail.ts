import type { Snapshot } from '../snapshot';
import { footerOf } from './parties';
import { termsOf } from './printable';
import { present, voiceOf } from './voice';

/** The mail that carries an issued document. As a business letter, it needs the legal footer too. */
export function coverMailOf(snapshot: Snapshot): { subject: string; text: string } {
  const { seller } = snapshot;
  const voice = voiceOf(snapshot);
  const { words, formats } = voice;
  const name = `${words.kinds[snapshot.kind]} ${snapshot.number}`;
  const paragraphs = [
    [words.mailGreeting],
    [words.mailAttached(name, formats.date(snapshot.issueDate))],
    termsOf(snapshot, voice),
    [words.mailClosing, seller.name],
    present('-- ', ...footerOf(snapshot, voice).map((column) => column.join(' · ')), seller.legalFooter),
  ];
  return {
    subject: words.mailSubject(name, seller.name),
    text: paragraphs.map((lines) => lines.join('\n')).join('\n\n'),
  };
}
