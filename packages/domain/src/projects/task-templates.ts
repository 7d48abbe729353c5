import type { Trade } from '../company/company';
import type { Language } from '../company/contact';

type Words = [en: string, de: string];
/** A job's name, then its tasks in the order of work. */
type Job = [name: Words, ...tasks: Words[]];

const HAND_OVER: Words = ['Clean up and hand over to the customer', 'Baustelle reinigen und an den Kunden übergeben'];
const SCAFFOLD: Words = ['Check scaffold and fall protection', 'Gerüst und Absturzsicherung prüfen'];
const COVER: Words = ['Cover floors and furniture', 'Böden und Möbel abdecken'];
const ISOLATE: Words = ['Isolate, lock off and prove dead', 'Freischalten, sichern und Spannungsfreiheit feststellen'];
const TEST: Words = ['Test the installation and record the results', 'Anlage messen und Prüfprotokoll erstellen'];
const INSTRUCT: Words = ['Show the customer how it works', 'Kunden einweisen'];

const JOBS: Record<Trade, Job[]> = {
  electrician: [
    [
      ['Wiring', 'Elektroinstallation'],
      ['Mark out sockets, switches and lights', 'Steckdosen, Schalter und Auslässe anzeichnen'],
      ISOLATE,
      ['Chase walls and fit back boxes', 'Schlitze fräsen und Dosen setzen'],
      ['Run cables', 'Leitungen verlegen'],
      ['Fit sockets, switches and lights', 'Steckdosen, Schalter und Leuchten montieren'],
      TEST,
      HAND_OVER,
    ],
    [
      ['Consumer unit', 'Unterverteilung'],
      ['Trace the existing circuits', 'Vorhandene Stromkreise aufnehmen'],
      ISOLATE,
      ['Remove the old unit', 'Alte Verteilung ausbauen'],
      ['Fit and wire breakers, RCDs and surge protection', 'LS, FI und Überspannungsschutz einbauen und verdrahten'],
      ['Label the circuits', 'Stromkreise beschriften'],
      TEST,
    ],
    [
      ['EV charger', 'Wallbox'],
      ['Check the supply’s capacity', 'Leistung des Hausanschlusses prüfen'],
      ['Notify the network operator', 'Beim Netzbetreiber anmelden'],
      ['Run and protect the supply cable', 'Zuleitung verlegen und absichern'],
      ['Mount and connect the charger', 'Wallbox montieren und anschließen'],
      TEST,
      INSTRUCT,
    ],
  ],
  painter: [
    [
      ['Interior painting', 'Innenanstrich'],
      ['Agree the colours with the customer', 'Farbtöne mit dem Kunden abstimmen'],
      COVER,
      ['Fill and sand', 'Spachteln und schleifen'],
      ['Prime', 'Grundieren'],
      ['Paint ceilings', 'Decken streichen'],
      ['Paint walls', 'Wände streichen'],
      HAND_OVER,
    ],
    [
      ['Wallpapering', 'Tapezieren'],
      COVER,
      ['Strip the old wallpaper', 'Alte Tapete entfernen'],
      ['Smooth and size the walls', 'Wände glätten und Tapetengrund auftragen'],
      ['Check the rolls’ batch numbers', 'Anfertigungsnummern der Rollen prüfen'],
      ['Hang the wallpaper', 'Tapete kleben'],
      HAND_OVER,
    ],
    [
      ['Facade', 'Fassade'],
      SCAFFOLD,
      ['Mask windows and doors', 'Fenster und Türen abkleben'],
      ['Wash the facade', 'Fassade reinigen'],
      ['Repair cracks and render', 'Risse und Putzschäden ausbessern'],
      ['Apply primer and first coat', 'Grund- und Zwischenanstrich auftragen'],
      ['Apply the top coat', 'Schlussanstrich auftragen'],
      HAND_OVER,
    ],
  ],
  plumbing_heating: [
    [
      ['Bathroom', 'Badsanierung'],
      ['Shut off the water and strip out', 'Wasser absperren und alte Objekte ausbauen'],
      ['Fit frames and lay supply and waste pipes', 'Vorwand stellen, Zu- und Abwasserleitungen verlegen'],
      ['Pressure test and record the result', 'Druckprobe durchführen und protokollieren'],
      ['Fit sanitary ware and taps', 'Sanitärobjekte und Armaturen montieren'],
      ['Flush the pipes and seal the joints', 'Leitungen spülen und Silikonfugen ziehen'],
      HAND_OVER,
    ],
    [
      ['New heating', 'Heizungstausch'],
      ['Calculate the heat load', 'Heizlast berechnen'],
      ['Drain and remove the old system', 'Altanlage entleeren und ausbauen'],
      ['Install the boiler or heat pump', 'Wärmeerzeuger aufstellen und anschließen'],
      ['Flush, fill and bleed', 'Spülen, füllen und entlüften'],
      ['Balance and commission the system', 'Hydraulisch abgleichen und in Betrieb nehmen'],
      INSTRUCT,
    ],
    [
      ['Boiler service', 'Heizungswartung'],
      ['Clean burner and heat exchanger', 'Brenner und Wärmetauscher reinigen'],
      ['Check expansion vessel and pressure', 'Ausdehnungsgefäß und Anlagendruck prüfen'],
      ['Check safety devices and tightness', 'Sicherheitseinrichtungen und Dichtheit prüfen'],
      ['Measure the flue gas', 'Abgaswerte messen'],
      ['Fill in the service record', 'Wartungsprotokoll ausfüllen'],
    ],
  ],
  roofer: [
    [
      ['Pitched roof', 'Steildach'],
      SCAFFOLD,
      ['Strip the roof and inspect the rafters', 'Dach abdecken und Sparren prüfen'],
      ['Lay insulation and underlay', 'Dämmung und Unterdeckbahn verlegen'],
      ['Fix counter battens and battens', 'Konterlattung und Traglattung anbringen'],
      ['Lay the tiles', 'Dach eindecken'],
      ['Finish ridge, verges and flashings', 'First, Ortgang und Anschlüsse herstellen'],
      HAND_OVER,
    ],
    [
      ['Flat roof', 'Flachdach'],
      SCAFFOLD,
      ['Remove the old covering', 'Alte Abdichtung entfernen'],
      ['Lay vapour barrier and tapered insulation', 'Dampfsperre und Gefälledämmung verlegen'],
      ['Lay the membrane', 'Abdichtung verlegen'],
      ['Seal upstands and outlets, and test for leaks', 'Anschlüsse und Abläufe eindichten, Dichtheit prüfen'],
      HAND_OVER,
    ],
    [
      ['Roof inspection', 'Dachwartung'],
      SCAFFOLD,
      ['Inspect covering and flashings', 'Eindeckung und Anschlüsse kontrollieren'],
      ['Replace broken tiles', 'Schadhafte Ziegel austauschen'],
      ['Clear gutters and downpipes', 'Dachrinnen und Fallrohre reinigen'],
    ],
  ],
  other: [
    [
      ['Any job', 'Allgemeiner Auftrag'],
      ['Visit the site and measure up', 'Baustelle besichtigen und Aufmaß nehmen'],
      ['Order materials', 'Material bestellen'],
      ['Agree the date and access with the customer', 'Termin und Zugang mit dem Kunden abstimmen'],
      ['Set up the site', 'Baustelle einrichten'],
      ['Finish the snag list', 'Restarbeiten und Mängel erledigen'],
      HAND_OVER,
    ],
    [
      ['Repair', 'Reparatur'],
      ['Find the cause of the damage', 'Schadensursache feststellen'],
      ['Get spare parts', 'Ersatzteile besorgen'],
      ['Repair and check that it works', 'Reparieren und Funktion prüfen'],
      HAND_OVER,
    ],
  ],
};

/** The usual jobs of these trades, followed by those that every trade has. */
export function taskTemplates(trades: Trade[], language: Language): { name: string; titles: string[] }[] {
  const say = ([en, de]: Words) => ({ en, de })[language];
  return [...trades.filter((trade) => trade !== 'other'), 'other' as const]
    .flatMap((trade) => JOBS[trade])
    .map(([name, ...tasks]) => ({ name: say(name), titles: tasks.map(say) }));
}
