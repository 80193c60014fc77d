<?php
// Przydział procesora: symulacja FCFS, SJF, SRTF i Round Robin.
// Wejście: n i kwant, potem n par (zgłoszenie, praca) w kolejności zgłoszeń.
// Wyjście: dla każdej strategii wiersz z czasami oczekiwania procesów.
declare(strict_types=1);

enum Policy
{
    case Fcfs;
    case Sjf;
    case Srtf;
    case RoundRobin;
}

final class Process
{
    public function __construct(
        public readonly int $arrival,
        public readonly int $burst,
    ) {}
}

/** Zwraca numer pierwszego procesu, który zgłosi się po chwili $time. */
function admitArrivals(
    array $processes,
    int $next,
    int $time,
    array &$ready,
): int {
    while ($next < count($processes) && $processes[$next]->arrival <= $time) {
        $ready[] = $next++;
    }
    return $next;
}

function takeProcess(array &$ready, array $remaining, Policy $policy): int
{
    if ($policy === Policy::Fcfs || $policy === Policy::RoundRobin) {
        return array_shift($ready);
    }
    // Remis wygrywa mniejszy numer, czyli wcześniejsze zgłoszenie.
    $keys = array_map(fn(int $id): array => [$remaining[$id], $id], $ready);
    [, $best] = min($keys);
    array_splice($ready, array_search($best, $ready, true), 1);
    return $best;
}

/** Zwraca czasy oczekiwania procesów podanych w kolejności zgłoszeń. */
function scheduleProcesses(
    array $processes,
    Policy $policy,
    int $quantum,
): array {
    $n = count($processes);
    $remaining = array_column($processes, 'burst');
    $waitingTimes = array_fill(0, $n, 0);
    $ready = [];
    $next = 0;
    $time = 0;
    while ($ready !== [] || $next < $n) {
        if ($ready === []) {
            $time = $processes[$next]->arrival;
            $next = admitArrivals($processes, $next, $time, $ready);
        }
        $current = takeProcess($ready, $remaining, $policy);

        $duration = $remaining[$current];
        if ($policy === Policy::RoundRobin) {
            $duration = min($duration, $quantum);
        } elseif ($policy === Policy::Srtf && $next < $n) {
            $duration = min($duration, $processes[$next]->arrival - $time);
        }
        $time += $duration;
        $remaining[$current] -= $duration;

        // Nowe procesy stają w kolejce przed wywłaszczonym.
        $next = admitArrivals($processes, $next, $time, $ready);
        if ($remaining[$current] > 0) {
            $ready[] = $current;
        } else {
            $turnaround = $time - $processes[$current]->arrival;
            $waitingTimes[$current] = $turnaround - $processes[$current]->burst;
        }
    }
    return $waitingTimes;
}

function main(): void
{
    [$n, $quantum] = fscanf(STDIN, '%d %d');
    $processes = [];
    for ($i = 0; $i < $n; $i++) {
        $processes[] = new Process(...fscanf(STDIN, '%d %d'));
    }
    foreach (Policy::cases() as $policy) {
        $waitingTimes = scheduleProcesses($processes, $policy, $quantum);
        echo implode(' ', $waitingTimes), PHP_EOL;
    }
}

main();
