<?php
// Ścieżka krytyczna: najkrótszy czas projektu złożonego z zależnych zadań.
// Wejście: n i m, czasy n zadań, a potem m par u v (v czeka na koniec u).
// Wyjście: czas, najwcześniejsze starty, zapasy i ścieżka albo BRAK (cykl).
declare(strict_types=1);

final readonly class Schedule
{
    /**
     * @param list<int> $earliest
     * @param list<int> $slacks
     * @param list<int> $path
     */
    public function __construct(
        public int $totalTime,
        public array $earliest,
        public array $slacks,
        public array $path,
    ) {}
}

/**
 * Zwraca null, gdy zależności tworzą cykl.
 *
 * @param list<list<int>> $graph następniki każdego zadania
 * @param list<int> $durations
 */
function findCriticalPath(array $graph, array $durations): ?Schedule
{
    $n = count($graph);
    $order = sortTopologically($graph);
    if (count($order) < $n) {
        return null;
    }

    // W przód: zadanie czeka na ostatni ze swoich poprzedników.
    $earliest = array_fill(0, $n, 0);
    $totalTime = 0;
    foreach ($order as $u) {
        $finish = $earliest[$u] + $durations[$u];
        $totalTime = max($totalTime, $finish);
        foreach ($graph[$u] as $v) {
            $earliest[$v] = max($earliest[$v], $finish);
        }
    }

    // Wstecz: zadanie musi zdążyć przed najpilniejszym następnikiem.
    $latest = array_fill(0, $n, 0);
    $slacks = array_fill(0, $n, 0);
    $nextTask = array_fill(0, $n, null);
    foreach (array_reverse($order) as $u) {
        $deadline = $totalTime;
        foreach ($graph[$u] as $v) {
            if ($latest[$v] < $deadline) {
                $deadline = $latest[$v];
                $nextTask[$u] = $v;
            }
        }
        $latest[$u] = $deadline - $durations[$u];
        $slacks[$u] = $latest[$u] - $earliest[$u];
    }

    // Ścieżkę otwiera zadanie, które musi ruszyć w chwili 0.
    $path = [];
    for ($v = array_search(0, $latest, true); $v !== null; $v = $nextTask[$v]) {
        $path[] = $v;
    }
    return new Schedule($totalTime, $earliest, $slacks, $path);
}

/**
 * Gdy graf ma cykl, wynik nie zawiera wszystkich wierzchołków.
 *
 * @param list<list<int>> $graph
 * @return list<int>
 */
function sortTopologically(array $graph): array
{
    $inDegrees = array_fill(0, count($graph), 0);
    foreach ($graph as $successors) {
        foreach ($successors as $v) {
            $inDegrees[$v]++;
        }
    }
    $order = array_keys($inDegrees, 0, true);
    for ($i = 0; $i < count($order); $i++) {
        foreach ($graph[$order[$i]] as $v) {
            if (--$inDegrees[$v] === 0) {
                $order[] = $v;
            }
        }
    }
    return $order;
}

const WHITESPACE = " \t\r\n";

function main(): void
{
    $n = (int) strtok(stream_get_contents(STDIN), WHITESPACE);
    $m = (int) strtok(WHITESPACE);
    $durations = [];
    for ($v = 0; $v < $n; $v++) {
        $durations[] = (int) strtok(WHITESPACE);
    }
    $graph = array_fill(0, $n, []);
    for ($i = 0; $i < $m; $i++) {
        $u = (int) strtok(WHITESPACE);
        $graph[$u][] = (int) strtok(WHITESPACE);
    }

    $schedule = findCriticalPath($graph, $durations);

    if ($schedule === null) {
        echo 'BRAK', PHP_EOL;
        return;
    }
    echo $schedule->totalTime, PHP_EOL;
    echo implode(' ', $schedule->earliest), PHP_EOL;
    echo implode(' ', $schedule->slacks), PHP_EOL;
    echo implode(' ', $schedule->path), PHP_EOL;
}

main();
