<?php
// Najdłuższy spójny podciąg niemalejący (przy remisie pierwszy).
// Wejście: n, a potem n liczb.
// Wyjście: długość podciągu, a pod nią jego elementy.
declare(strict_types=1);

/**
 * @param list<int> $values
 * @return array{int, int} początek i długość najdłuższej serii
 */
function findLongestRun(array $values): array
{
    $bestStart = 0;
    $bestLength = 0;
    $start = 0;
    foreach ($values as $i => $value) {
        // Element mniejszy od poprzednika otwiera nową serię.
        if ($i > 0 && $value < $values[$i - 1]) {
            $start = $i;
        }
        // Mierzymy w każdym kroku, bo ostatniej serii nie kończy spadek.
        $length = $i - $start + 1;
        if ($length > $bestLength) {
            $bestStart = $start;
            $bestLength = $length;
        }
    }
    return [$bestStart, $bestLength];
}

function main(): void
{
    $tokens = preg_split('/\s+/', trim(stream_get_contents(STDIN)));
    $count = (int) $tokens[0];
    $values = array_map('intval', array_slice($tokens, 1, $count));
    [$start, $length] = findLongestRun($values);
    echo $length, PHP_EOL;
    echo implode(' ', array_slice($values, $start, $length)), PHP_EOL;
}

main();
