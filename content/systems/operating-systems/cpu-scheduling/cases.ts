import {createRandom, defineCases, formatLines, type TestCase} from '@cases';
import {POLICIES, type Policy, type Process} from './algorithm';

interface Job extends Process {
  id: number;
  remaining: number;
  waitingTime: number;
}

const random = createRandom(361);

/** The reference advances one time unit at a time and counts the units spent in the queue. */
function simulateTicks(
  processes: Process[],
  policy: Policy,
  quantum: number,
): number[] {
  const jobs: Job[] = processes.map(({arrival, burst}, id) => ({
    id,
    arrival,
    burst,
    remaining: burst,
    waitingTime: 0,
  }));
  const ready: Job[] = [];
  let running: Job | undefined;
  let dispatchTime = 0;
  for (let time = 0; jobs.some(job => job.remaining > 0); time++) {
    ready.push(...jobs.filter(job => job.arrival === time));
    const isPreempted =
      policy === 'srtf' ||
      (policy === 'roundRobin' && time - dispatchTime === quantum);
    if (running && isPreempted) {
      ready.push(running);
      running = undefined;
    }
    if (!running) {
      if (policy === 'sjf' || policy === 'srtf') {
        ready.sort((a, b) => a.remaining - b.remaining || a.id - b.id);
      }
      running = ready.shift();
      dispatchTime = time;
    }
    for (const job of ready) {
      job.waitingTime++;
    }
    if (running) {
      running.remaining--;
      running = running.remaining > 0 ? running : undefined;
    }
  }
  return jobs.map(job => job.waitingTime);
}

function createRandomCase(
  name: string,
  processCount: number,
  maxArrival: number,
  quantum: number,
): TestCase {
  const processes = random
    .integers(processCount, 0, maxArrival)
    .sort((a, b) => a - b)
    .map(arrival => ({arrival, burst: random.integer(1, 9)}));
  return {
    name,
    input: formatLines([
      [processCount, quantum],
      ...processes.map(({arrival, burst}) => [arrival, burst]),
    ]),
    expected: formatLines(
      POLICIES.map(policy => simulateTicks(processes, policy, quantum)),
    ),
  };
}

export default defineCases({
  input:
    'Liczba procesów $n$ i kwant $q \\ge 1$. W każdym z $n$ następnych wierszy dwie liczby całkowite: chwila zgłoszenia $r_i \\ge 0$ i długość pracy $p_i \\ge 1$. Procesy są podane w kolejności zgłoszeń. Kwant oraz chwila zakończenia ostatniego procesu muszą być mniejsze niż $2^{53}$.',
  output:
    'Cztery wiersze, kolejno dla FCFS, SJF, SRTF i Round Robin. W każdym czasy oczekiwania procesów w kolejności z wejścia.',
  cases: [
    {
      name: 'worked example',
      input: '4 2\n0 8\n1 4\n3 1\n4 2\n',
      expected: '0 7 9 9\n0 10 5 5\n7 1 0 2\n7 6 3 3\n',
    },
    {name: 'no processes', input: '0 1\n', expected: ''},
    {name: 'one late process', input: '1 2\n5 7\n', expected: '0\n0\n0\n0\n'},
    {
      name: '64-bit times',
      input: '2 4000000000\n0 9000000000\n1 3000000000\n',
      expected:
        '0 8999999999\n0 8999999999\n3000000000 0\n3000000000 3999999999\n',
    },
    createRandomCase('simultaneous arrivals', 6, 0, 1),
    createRandomCase('idle periods', 60, 400, 3),
    createRandomCase('large, with many ties', 500, 1200, 2),
  ],
});
