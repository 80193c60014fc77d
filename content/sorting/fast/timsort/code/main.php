<?php
// Timsort: porządkuje liczby całkowite niemalejąco.
// Wejście: n, a potem n liczb.
// Wyjście: posortowane liczby w jednym wierszu.
declare(strict_types=1);

const MIN_MERGE = 64;
const MIN_GALLOP = 7;

final class Run
{
    public function __construct(public int $start, public int $length) {}
}

/** @param list<int> $values */
function timsort(array &$values): void
{
    $minRun = count($values);
    while ($minRun >= MIN_MERGE) {
        $minRun = intdiv($minRun + 1, 2);
    }
    $runs = [];
    $start = 0;
    while ($start < count($values)) {
        $run = buildRun($values, $start, $minRun);
        $runs[] = $run;
        $start += $run->length;
        balanceStack($values, $runs);
    }
    while (count($runs) > 1) {
        mergeRuns($values, $runs, count($runs) - 2);
    }
}

function buildRun(array &$values, int $start, int $minRun): Run
{
    $count = count($values);
    $end = $start + 1;
    if ($end < $count && $values[$end] < $values[$start]) {
        // Tylko serię ściśle malejącą da się odwrócić stabilnie.
        while ($end < $count && $values[$end] < $values[$end - 1]) {
            $end++;
        }
        reverseRange($values, $start, $end);
    } else {
        while ($end < $count && $values[$end] >= $values[$end - 1]) {
            $end++;
        }
    }
    // Zbyt krótką serię wydłużamy przez wstawianie binarne.
    for (; $end < $count && $end - $start < $minRun; $end++) {
        $key = $values[$end];
        $precedesKey = fn(int $value): bool => $value <= $key;
        $index = findBoundary($values, $start, $end, $precedesKey);
        for ($i = $end; $i > $index; $i--) {
            $values[$i] = $values[$i - 1];
        }
        $values[$index] = $key;
    }
    return new Run($start, $end - $start);
}

function reverseRange(array &$values, int $start, int $end): void
{
    for ($i = $start, $j = $end - 1; $i < $j; $i++, $j--) {
        [$values[$i], $values[$j]] = [$values[$j], $values[$i]];
    }
}

function balanceStack(array &$values, array &$runs): void
{
    while (count($runs) > 1) {
        $top = count($runs) - 1;
        if (isTooShort($runs, $top - 2) || isTooShort($runs, $top - 3)) {
            // Środkową serię scalamy z krótszą sąsiadką.
            $isLeftShorter = $runs[$top - 2]->length < $runs[$top]->length;
            mergeRuns($values, $runs, $isLeftShorter ? $top - 2 : $top - 1);
        } elseif ($runs[$top - 1]->length <= $runs[$top]->length) {
            mergeRuns($values, $runs, $top - 1);
        } else {
            break;
        }
    }
}

// Seria ma być dłuższa niż dwie następne razem.
function isTooShort(array $runs, int $i): bool
{
    return $i >= 0 &&
        $runs[$i]->length <= $runs[$i + 1]->length + $runs[$i + 2]->length;
}

function mergeRuns(array &$values, array &$runs, int $index): void
{
    $left = $runs[$index];
    [$right] = array_splice($runs, $index + 1, 1);
    $end = $right->start + $right->length;
    mergeRanges($values, $left->start, $right->start, $end);
    $left->length += $right->length;
}

function mergeRanges(array &$values, int $start, int $middle, int $end): void
{
    $length = $middle - $start;
    $buffer = array_slice($values, $start, $length);
    $i = 0;
    $j = $middle;
    $k = $start;
    $leftWins = 0;
    $rightWins = 0;
    while ($i < $length && $j < $end) {
        $leftKey = $buffer[$i];
        $rightKey = $values[$j];
        if ($leftKey <= $rightKey) {
            $leftWins++;
            $rightWins = 0;
            $stop = $i + 1;
            if ($leftWins >= MIN_GALLOP) {
                $precedesKey = fn(int $value): bool => $value <= $rightKey;
                $stop = findBlockEnd($buffer, $stop, $length, $precedesKey);
            }
            while ($i < $stop) {
                $values[$k++] = $buffer[$i++];
            }
        } else {
            $rightWins++;
            $leftWins = 0;
            $stop = $j + 1;
            if ($rightWins >= MIN_GALLOP) {
                $precedesKey = fn(int $value): bool => $value < $leftKey;
                $stop = findBlockEnd($values, $stop, $end, $precedesKey);
            }
            while ($j < $stop) {
                $values[$k++] = $values[$j++];
            }
        }
    }
    while ($i < $length) {
        $values[$k++] = $buffer[$i++];
    }
}

// Galop: coraz dłuższe skoki zawężają zakres wyszukiwania binarnego.
function findBlockEnd(
    array $values,
    int $low,
    int $high,
    callable $precedesKey,
): int {
    for ($step = 1; $step <= $high - $low; $step *= 2) {
        $probe = $low + $step - 1;
        if (!$precedesKey($values[$probe])) {
            $high = $probe;
            break;
        }
        $low = $probe + 1;
    }
    return findBoundary($values, $low, $high, $precedesKey);
}

// Zwraca indeks za ostatnim elementem spełniającym $precedesKey.
function findBoundary(
    array $values,
    int $low,
    int $high,
    callable $precedesKey,
): int {
    while ($low < $high) {
        $middle = intdiv($low + $high, 2);
        if ($precedesKey($values[$middle])) {
            $low = $middle + 1;
        } else {
            $high = $middle;
        }
    }
    return $low;
}

function main(): void
{
    $tokens = preg_split('/\s+/', trim(stream_get_contents(STDIN)));
    $count = (int) $tokens[0];
    $values = array_map('intval', array_slice($tokens, 1, $count));
    timsort($values);
    echo implode(' ', $values), PHP_EOL;
}

main();
