import { answerLost, noSignal } from '../support/world';

/** A network that loses, doubles and reorders. `late` holds the requests that are still under way. */
export function badNetwork(random, late) {
  const faults = [
    noSignal,
    answerLost,
    answerLost,
    function arrivesLate(deliver) {
      late.push(deliver);
      return noSignal();
    },
    function arrivesTwice(deliver) {
      late.push(deliver);
      return deliver();
    },
    async function proxyGivesUp(deliver) {
      await deliver();
      return { status: 504, body: undefined };
    },
    async function captivePortal() {
      return { status: 200, body: { welcome: 'Please accept our terms' } };
    },
    function tooLarge(deliver, request) {
      return request.operations?.length > 1 ? { status: 413, body: undefined } : deliver();
    },
  ];
  return (deliver, request) => (random.chance(35) ? random.pick(faults)(deliver, request) : deliver());
}
