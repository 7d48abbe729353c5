import { defineTexts } from '../../platform/language/texts';

export const texts = defineTexts({
  en: {
    elsewhere: 'Open in another tab',
    elsewhereText: 'The app works in one tab at a time, so that nothing you save can get lost.',
    useHere: 'Use here',
    insecure: 'This address needs HTTPS',
    insecureText:
      'Browsers store data only for pages opened over HTTPS, or on the server itself as localhost. Ask whoever runs the server for its https:// address.',
    failed: 'The data on this device could not be opened',
    failedText:
      'Nothing has been deleted. Check that there is free storage and that this is not a private window, then try again.',
    crashed: 'This screen ran into a problem',
    crashedText: 'Everything you saved is still on this device.',
    tryAgain: 'Try again',
    firstSync: 'Almost ready',
    firstSyncOffline:
      'This device needs a connection once, to fetch your firm’s data. After that it works without one.',
  },
  de: {
    elsewhere: 'In einem anderen Tab geöffnet',
    elsewhereText: 'Die App arbeitet immer nur in einem Tab, damit nichts Gespeichertes verloren geht.',
    useHere: 'Hier verwenden',
    insecure: 'Diese Adresse braucht HTTPS',
    insecureText:
      'Browser speichern Daten nur für Seiten, die über HTTPS oder auf dem Server selbst als localhost geöffnet werden. Fragen Sie nach der https://-Adresse des Servers.',
    failed: 'Die Daten auf diesem Gerät ließen sich nicht öffnen',
    failedText:
      'Es wurde nichts gelöscht. Prüfen Sie, ob Speicher frei und dies kein privates Fenster ist, und versuchen Sie es noch einmal.',
    crashed: 'Auf dieser Seite ist ein Fehler aufgetreten',
    crashedText: 'Alles Gespeicherte ist noch auf diesem Gerät.',
    tryAgain: 'Erneut versuchen',
    firstSync: 'Gleich geht es los',
    firstSyncOffline:
      'Dieses Gerät braucht einmal eine Verbindung, um die Daten Ihres Betriebs zu laden. Danach arbeitet es auch ohne.',
  },
});
