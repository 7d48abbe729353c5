import { defineTexts } from '../../platform/language/texts';

export const refusals = defineTexts({
  en: {
    'delivery.awaitingFiles': 'The mail goes out once every photo and signature has been uploaded.',
    'delivery.pdfUnreadable': 'The server cannot read the stored PDF. Tell whoever runs it.',
    'delivery.underWay': 'A mail to this address is already on its way.',
    'document.changedMeanwhile': 'The document was changed in the meantime. Check it, then issue it again.',
    'document.endsBeforeStart': 'The period of supply cannot end before it starts.',
    'document.incomplete': 'Required details are missing. Open the document to see which.',
    'document.issuedBeforeRestore':
      'This was issued before the server was restored from a backup. Set the next number to the one it had, then issue it again.',
    'document.locked': 'This document has been issued and cannot be changed. Work on a copy.',
    'document.notAQuote': 'This works only for a quote.',
    'document.notAnInvoice': 'This works only for an invoice.',
    'document.notIssued': 'Issue the document first.',
    'document.unprintable': 'These characters cannot be printed: {{characters}}. Remove or replace them.',
    'invoice.hoursNotApproved': 'Only approved hours can be billed.',
    'invoice.hoursOfOtherCustomer': 'These hours were not worked for this customer.',
    'line.rateWithoutVat': 'With this tax category the rate must be 0 %.',
    'number.belowIssued': 'The next number must be {{nextMin}} or higher, above those already issued.',
    'number.taken': '{{number}} is already in use. Change the prefix or the next number.',
    'number.unconfirmed':
      'The server was restored from a backup. Confirm the next number under Company, Documents, then issue this again.',
    'quote.alreadyDecided': 'This quote has already been accepted or declined.',
    'quote.alreadyInvoiced': 'There is already an invoice for this quote.',
    'quote.notAccepted': 'Mark the quote as accepted first.',
    'settlement.alreadyReversed': 'This payment has already been reversed.',
    'settlement.balanceChanged':
      'The open amount has changed in the meantime. Check whether this payment is already recorded.',
    'settlement.zero': 'Enter an amount other than zero.',
  },
  de: {
    'delivery.awaitingFiles': 'Die E-Mail geht hinaus, sobald alle Fotos und Unterschriften hochgeladen sind.',
    'delivery.pdfUnreadable':
      'Der Server kann das gespeicherte PDF nicht lesen. Wenden Sie sich an die Person, die ihn betreibt.',
    'delivery.underWay': 'Eine E-Mail an diese Adresse ist bereits unterwegs.',
    'document.changedMeanwhile':
      'Der Beleg wurde inzwischen geändert. Prüfen Sie ihn und stellen Sie ihn dann erneut aus.',
    'document.endsBeforeStart': 'Der Leistungszeitraum kann nicht vor seinem Beginn enden.',
    'document.incomplete': 'Es fehlen Pflichtangaben. Öffnen Sie den Beleg, um sie zu sehen.',
    'document.issuedBeforeRestore':
      'Dieser Beleg wurde vor der Wiederherstellung des Servers ausgestellt. Setzen Sie die nächste Nummer auf seine frühere und stellen Sie ihn erneut aus.',
    'document.locked': 'Dieser Beleg ist ausgestellt und lässt sich nicht mehr ändern. Arbeiten Sie mit einer Kopie.',
    'document.notAQuote': 'Das geht nur bei einem Angebot.',
    'document.notAnInvoice': 'Das geht nur bei einer Rechnung.',
    'document.notIssued': 'Stellen Sie den Beleg zuerst aus.',
    'document.unprintable': 'Diese Zeichen lassen sich nicht drucken: {{characters}}. Entfernen oder ersetzen Sie sie.',
    'invoice.hoursNotApproved': 'Nur freigegebene Stunden lassen sich abrechnen.',
    'invoice.hoursOfOtherCustomer': 'Diese Stunden wurden nicht für diesen Kunden geleistet.',
    'line.rateWithoutVat': 'Bei dieser Steuerkategorie muss der Steuersatz 0 % sein.',
    'number.belowIssued': 'Die nächste Nummer muss über den schon vergebenen liegen, also mindestens {{nextMin}} sein.',
    'number.taken': '{{number}} ist bereits vergeben. Ändern Sie das Präfix oder die nächste Nummer.',
    'number.unconfirmed':
      'Der Server wurde aus einer Sicherung wiederhergestellt. Bestätigen Sie unter Betrieb, Belege die nächste Nummer und stellen Sie den Beleg dann erneut aus.',
    'quote.alreadyDecided': 'Dieses Angebot wurde bereits angenommen oder abgelehnt.',
    'quote.alreadyInvoiced': 'Zu diesem Angebot gibt es bereits eine Rechnung.',
    'quote.notAccepted': 'Markieren Sie das Angebot zuerst als angenommen.',
    'settlement.alreadyReversed': 'Diese Zahlung wurde bereits storniert.',
    'settlement.balanceChanged':
      'Der offene Betrag hat sich inzwischen geändert. Prüfen Sie, ob die Zahlung schon erfasst ist.',
    'settlement.zero': 'Geben Sie einen Betrag ungleich null ein.',
  },
});
