<?php
// Scalanie k ciągów niemalejących za pomocą kopca.
// Wejście: k, a potem dla każdego ciągu jego długość i elementy.
// Wyjście: scalony ciąg w jednym wierszu.
declare(strict_types=1);

/**
 * @param list<list<int>> $sequences
 * @return list<int>
 */
function kWayMerge(array $sequences): array
{
    // Czoło to [wartość, numer ciągu, indeks]; remis rozstrzyga numer ciągu.
    $heap = new SplMinHeap();
    foreach ($sequences as $source => $sequence) {
        if ($sequence !== []) {
            $heap->insert([$sequence[0], $source, 0]);
        }
    }

    $merged = [];
    while (!$heap->isEmpty()) {
        [$value, $source, $index] = $heap->extract();
        $merged[] = $value;
        // Następca pochodzi z tego samego ciągu co usunięte minimum.
        $index++;
        if ($index < count($sequences[$source])) {
            $heap->insert([$sequences[$source][$index], $source, $index]);
        }
    }
    return $merged;
}

function main(): void
{
    $tokens = preg_split('/\s+/', trim(stream_get_contents(STDIN)));
    $position = 0;
    $count = (int) $tokens[$position++];
    $sequences = array_fill(0, $count, []);
    for ($source = 0; $source < $count; $source++) {
        $length = (int) $tokens[$position++];
        for ($i = 0; $i < $length; $i++) {
            $sequences[$source][] = (int) $tokens[$position++];
        }
    }
    echo implode(' ', kWayMerge($sequences)), PHP_EOL;
}

main();
