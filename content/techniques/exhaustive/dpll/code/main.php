<?php
// Algorytm DPLL: rozstrzyga spełnialność formuły w postaci CNF.
// Wejście: n i m, a potem m klauzul zakończonych zerem; minus to negacja.
// Wyjście: TAK i wartości zmiennych od 1 do n albo NIE.
declare(strict_types=1);

/**
 * @param list<list<int>> $formula
 * @return array<int, bool>|null wartości zmiennych, które trzeba było ustalić
 */
function dpll(array $formula): ?array
{
    if ($formula === []) {
        return [];
    }
    foreach (chooseCandidates($formula) as $literal) {
        $model = dpll(simplifyFormula($formula, $literal));
        if ($model !== null) {
            $model[abs($literal)] = $literal > 0;
            return $model;
        }
    }
    return null;
}

/**
 * @param list<list<int>> $formula
 * @return list<int>
 */
function chooseCandidates(array $formula): array
{
    $sizes = array_map('count', $formula);
    $shortest = $formula[array_search(min($sizes), $sizes, true)];
    // Klauzula pusta nie daje żadnej możliwości, a jednostkowa tylko jedną.
    if (count($shortest) <= 1) {
        return $shortest;
    }
    $literals = array_merge(...$formula);
    $present = array_flip($literals);
    foreach ($literals as $literal) {
        // Negacji czystego literału nie trzeba próbować.
        if (!isset($present[-$literal])) {
            return [$literal];
        }
    }
    return [$shortest[0], -$shortest[0]];
}

/**
 * @param list<list<int>> $formula
 * @return list<list<int>>
 */
function simplifyFormula(array $formula, int $literal): array
{
    $simplified = [];
    foreach ($formula as $clause) {
        if (in_array($literal, $clause, true)) {
            continue;
        }
        // Niezmienione klauzule dzielą pamięć z poprzednią formułą.
        if (in_array(-$literal, $clause, true)) {
            $clause = array_values(array_diff($clause, [-$literal]));
        }
        $simplified[] = $clause;
    }
    return $simplified;
}

function main(): void
{
    $tokens = preg_split('/\s+/', trim(stream_get_contents(STDIN)));
    $numbers = array_map('intval', $tokens);
    $n = $numbers[0];
    $formula = [];
    $clause = [];
    foreach (array_slice($numbers, 2) as $number) {
        if ($number === 0) {
            $formula[] = $clause;
            $clause = [];
        } else {
            $clause[] = $number;
        }
    }

    $model = dpll($formula);

    if ($model === null) {
        echo 'NIE', PHP_EOL;
    } else {
        $values = array_replace(array_fill(1, $n, false), $model);
        echo 'TAK', PHP_EOL;
        echo implode(' ', array_map('intval', $values)), PHP_EOL;
    }
}

main();
