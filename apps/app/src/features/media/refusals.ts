import { defineTexts } from '../../platform/language/texts';

export const refusals = defineTexts({
  en: {
    'media.damaged': 'The file was damaged on its way to the server. Try again.',
    'media.lost': 'The file is not on this device, so it cannot be sent from here.',
    'media.notArrived': 'The device that added this file has not sent it yet.',
    'media.notRecovered': 'The phone closed the app, and the last photo could not be saved. Add it again.',
    'media.notStored': 'The file could not be stored on this device. Free up some space and try again.',
    'media.noViewer': 'No app on this device opens this file. Install a PDF viewer.',
    'media.tooLarge': 'The file is too large. The limit is {{megabytesMax}} MB.',
    'media.tooManyPixels': 'The picture is too large. The limit is {{megapixelsMax}} megapixels.',
    'media.truncated': 'The file is incomplete: its end is missing. Add it again from the original.',
    'media.unreadable': 'This is not a picture that this device can read. Use a JPEG or PNG.',
    'media.wrongType': 'The file’s content is not one of these formats: {{formats}}.',
  },
  de: {
    'media.damaged': 'Die Datei wurde auf dem Weg zum Server beschädigt. Versuchen Sie es noch einmal.',
    'media.lost': 'Die Datei liegt nicht auf diesem Gerät und kann von hier nicht gesendet werden.',
    'media.notArrived': 'Das Gerät, von dem diese Datei stammt, hat sie noch nicht gesendet.',
    'media.notRecovered':
      'Das Telefon hat die App beendet, und das letzte Foto ließ sich nicht speichern. Fügen Sie es noch einmal hinzu.',
    'media.notStored':
      'Die Datei ließ sich auf diesem Gerät nicht speichern. Schaffen Sie Platz und versuchen Sie es noch einmal.',
    'media.noViewer': 'Keine App auf diesem Gerät öffnet diese Datei. Installieren Sie eine PDF-App.',
    'media.tooLarge': 'Die Datei ist zu groß. Erlaubt sind {{megabytesMax}} MB.',
    'media.tooManyPixels': 'Das Bild ist zu groß. Erlaubt sind {{megapixelsMax}} Megapixel.',
    'media.truncated': 'Die Datei ist unvollständig: Ihr Ende fehlt. Fügen Sie das Original noch einmal hinzu.',
    'media.unreadable': 'Dieses Gerät kann die Datei nicht als Bild lesen. Verwenden Sie JPEG oder PNG.',
    'media.wrongType': 'Der Inhalt der Datei hat keines dieser Formate: {{formats}}.',
  },
});
