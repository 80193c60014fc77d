<?php
// Szeregowanie jednodniowych zadań z terminami: plan o największym zysku.
// Wejście: n, a potem n par „termin zysk” (liczby dodatnie).
// Wyjście: łączny zysk, a pod nim numery zadań w kolejności wykonywania.
declare(strict_types=1);

final readonly class Job
{
    public function __construct(
        public int $id,
        public int $deadline,
        public int $profit,
    ) {}
}

/**
 * Zwraca ostatni wolny dzień nie późniejszy niż $day albo wartownika 0.
 *
 * @param list<int> $parents
 */
function findFreeDay(array &$parents, int $day): int
{
    while ($parents[$day] !== $day) {
        // Skracamy ścieżkę, żeby następne szukanie trwało krócej.
        $parents[$day] = $parents[$parents[$day]];
        $day = $parents[$day];
    }
    return $day;
}

/**
 * @param list<Job> $jobs
 * @return list<Job> wybrane zadania w kolejności wykonywania
 */
function scheduleJobs(array $jobs): array
{
    $n = count($jobs);
    $slots = array_fill(0, $n + 1, null);
    $parents = range(0, $n);
    usort($jobs, fn(Job $a, Job $b): int => $b->profit <=> $a->profit);
    foreach ($jobs as $job) {
        // Na n zadań wystarczy n dni, więc dalsze terminy obcinamy.
        $day = findFreeDay($parents, min($job->deadline, $n));
        if ($day > 0) {
            $slots[$day] = $job;
            $parents[$day] = $day - 1;
        }
    }
    return array_values(array_filter($slots));
}

function main(): void
{
    $tokens = preg_split('/\s+/', trim(stream_get_contents(STDIN)));
    $numbers = array_map('intval', $tokens);
    $n = $numbers[0];
    $jobs = [];
    for ($i = 0; $i < $n; $i++) {
        $jobs[] = new Job($i, $numbers[2 * $i + 1], $numbers[2 * $i + 2]);
    }

    $schedule = scheduleJobs($jobs);

    echo array_sum(array_column($schedule, 'profit')), PHP_EOL;
    echo implode(' ', array_column($schedule, 'id')), PHP_EOL;
}

main();
