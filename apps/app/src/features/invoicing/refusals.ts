import { defineTexts } from '../../platform/language/texts';

export const refusals = defineTexts({
  en: {
    'delivery.underWay': 'A mail to this address is already on its way.',
    'document.changedMeanwhile': 'The document was changed in the meantime. Check it, then issue it again.',
    'document.endsBeforeStart': 'The period of supply cannot end before it starts.',
    'document.incomplete': 'Required details are missing. Open the document to see which.',
    'document.locked': 'This document has been issued and cannot be changed. Work on a copy.',
    'document.notAQuote': 'This works only for a quote.',
    'document.notAnInvoice': 'This works only for an invoice.',
    'document.notIssued': 'Issue the document first.',
    'invoice.hoursNotApproved': 'Only approved hours can be billed.',
    'invoice.hoursOfOtherCustomer': 'These hours were not worked for this customer.',
    'line.rateWithoutVat': 'With this tax category the rate must be 0 %.',
    'quote.alreadyDecided': 'This quote has already been accepted or declined.',
    'quote.alreadyInvoiced': 'There is already an invoice for this quote.',
    'quote.notAccepted': 'Mark the quote as accepted first.',
    'settlement.alreadyReversed': 'This payment has already been reversed.',
    'settlement.balanceChanged':
      'The open amount has changed in the meantime. Check whether this payment is already recorded.',
    'settlement.zero': 'Enter an amount other than zero.',
  },
  de: {
    'delivery.underWay': 'Eine E-Mail an diese Adresse ist bereits unterwegs.',
    'document.changedMeanwhile':
      'Der Beleg wurde inzwischen geändert. Prüfen Sie ihn und stellen Sie ihn dann erneut aus.',
    'document.endsBeforeStart': 'Der Leistungszeitraum kann nicht vor seinem Beginn enden.',
    'document.incomplete': 'Es fehlen Pflichtangaben. Öffnen Sie den Beleg, um sie zu sehen.',
    'document.locked': 'Dieser Beleg ist ausgestellt und lässt sich nicht mehr ändern. Arbeiten Sie mit einer Kopie.',
    'document.notAQuote': 'Das geht nur bei einem Angebot.',
    'document.notAnInvoice': 'Das geht nur bei einer Rechnung.',
    'document.notIssued': 'Stellen Sie den Beleg zuerst aus.',
    'invoice.hoursNotApproved': 'Nur freigegebene Stunden lassen sich abrechnen.',
    'invoice.hoursOfOtherCustomer': 'Diese Stunden wurden nicht für diesen Kunden geleistet.',
    'line.rateWithoutVat': 'Bei dieser Steuerkategorie muss der Steuersatz 0 % sein.',
    'quote.alreadyDecided': 'Dieses Angebot wurde bereits angenommen oder abgelehnt.',
    'quote.alreadyInvoiced': 'Zu diesem Angebot gibt es bereits eine Rechnung.',
    'quote.notAccepted': 'Markieren Sie das Angebot zuerst als angenommen.',
    'settlement.alreadyReversed': 'Diese Zahlung wurde bereits storniert.',
    'settlement.balanceChanged':
      'Der offene Betrag hat sich inzwischen geändert. Prüfen Sie, ob die Zahlung schon erfasst ist.',
    'settlement.zero': 'Geben Sie einen Betrag ungleich null ein.',
  },
});
