<?php
// Wybór zajęć: najliczniejszy zbiór rozłącznych przedziałów [początek, koniec).
// Wejście: n, a potem n par „początek koniec”.
// Wyjście: liczba wybranych zajęć, a pod nią ich przedziały.
declare(strict_types=1);

final readonly class Activity
{
    public function __construct(public int $start, public int $end) {}
}

/**
 * @param list<Activity> $activities
 * @return list<Activity>
 */
function selectActivities(array $activities): array
{
    // Najwcześniejszy koniec zostawia najwięcej czasu następnym zajęciom.
    usort(
        $activities,
        fn(Activity $a, Activity $b): int => $a->end <=> $b->end,
    );
    $selected = [];
    $lastEnd = PHP_INT_MIN;
    foreach ($activities as $activity) {
        // Równość jest dozwolona: koniec nie należy do przedziału.
        if ($activity->start >= $lastEnd) {
            $selected[] = $activity;
            $lastEnd = $activity->end;
        }
    }
    return $selected;
}

function main(): void
{
    $tokens = preg_split('/\s+/', trim(stream_get_contents(STDIN)));
    $count = (int) $tokens[0];
    $times = array_map('intval', array_slice($tokens, 1, 2 * $count));
    $activities = [];
    foreach (array_chunk($times, 2) as [$start, $end]) {
        $activities[] = new Activity($start, $end);
    }

    $selected = selectActivities($activities);

    echo count($selected), PHP_EOL;
    foreach ($selected as $activity) {
        echo "$activity->start $activity->end", PHP_EOL;
    }
}

main();
