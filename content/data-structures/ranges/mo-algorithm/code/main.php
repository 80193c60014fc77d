<?php
// Algorytm Mo: liczba różnych wartości w każdym z podanych przedziałów.
// Wejście: n i q, potem n liczb oraz q par l r.
// Wyjście: dla każdej pary liczba różnych wartości w przedziale [l, r).
declare(strict_types=1);

/** Zawartość okna: numery wartości od 0 do $size - 1. */
final class DistinctCounter
{
    /** @var list<int> */
    private array $counts;
    private int $distinctCount = 0;

    public function __construct(int $size)
    {
        $this->counts = array_fill(0, $size, 0);
    }

    public function addValue(int $value): void
    {
        if (++$this->counts[$value] === 1) {
            $this->distinctCount++;
        }
    }

    public function removeValue(int $value): void
    {
        if (--$this->counts[$value] === 0) {
            $this->distinctCount--;
        }
    }

    public function getDistinctCount(): int
    {
        return $this->distinctCount;
    }
}

/**
 * @param list<int> $values
 * @param list<array{int, int}> $queries
 * @return list<int>
 */
function runMoAlgorithm(array $values, array $queries): array
{
    $ids = compressValues($values);
    $counter = new DistinctCounter(count($ids));
    $answers = array_fill(0, count($queries), 0);
    $left = 0;
    $right = 0;
    foreach (orderQueries($queries, count($ids)) as $index) {
        [$start, $stop] = $queries[$index];
        // Najpierw poszerzamy okno, żeby liczniki nie spadły poniżej zera.
        while ($left > $start) {
            $counter->addValue($ids[--$left]);
        }
        while ($right < $stop) {
            $counter->addValue($ids[$right++]);
        }
        while ($left < $start) {
            $counter->removeValue($ids[$left++]);
        }
        while ($right > $stop) {
            $counter->removeValue($ids[--$right]);
        }
        $answers[$index] = $counter->getDistinctCount();
    }
    return $answers;
}

/**
 * @param list<array{int, int}> $queries
 * @return list<int> numery zapytań w kolejności ich obsługi
 */
function orderQueries(array $queries, int $n): array
{
    $blockSize = max(1, (int) ($n / sqrt(max(1, count($queries)))));
    $sortKeys = [];
    foreach ($queries as [$start, $stop]) {
        $sortKeys[] = [intdiv($start, $blockSize), $stop];
    }
    asort($sortKeys);
    return array_keys($sortKeys);
}

/**
 * Zastępuje wartości numerami, które mogą być indeksami liczników.
 *
 * @param list<int> $values
 * @return list<int>
 */
function compressValues(array $values): array
{
    // Numerem wartości zostaje indeks jej ostatniego wystąpienia.
    $idByValue = array_flip($values);
    return array_map(fn(int $value): int => $idByValue[$value], $values);
}

function main(): void
{
    $tokens = preg_split('/\s+/', trim(stream_get_contents(STDIN)));
    $numbers = array_map('intval', $tokens);
    [$n, $q] = $numbers;
    $values = array_slice($numbers, 2, $n);
    $queries = array_chunk(array_slice($numbers, 2 + $n, 2 * $q), 2);

    echo implode(PHP_EOL, runMoAlgorithm($values, $queries)), PHP_EOL;
}

main();
