<?php
// Algorytm CYK dla gramatyki w postaci Chomsky'ego z symbolem startowym S.
// Wejście: g, g reguł typu `S AB` lub `A a`, a potem q i q słów.
// Wyjście: dla każdego słowa drzewo wyprowadzenia albo BRAK.
declare(strict_types=1);

const START_SYMBOL = 'S';

final class Derivation
{
    // Pole split to długość lewej części; 0 dla reguły z terminalem.
    public function __construct(public string $body, public int $split) {}
}

function parseCyk(array $rules, string $word): ?string
{
    $n = strlen($word);
    // Indeksy to długość podsłowa i jego początek, a kluczem jest nieterminal.
    $table = array_fill(1, $n, array_fill(0, $n, []));
    for ($start = 0; $start < $n; $start++) {
        foreach ($rules as [$head, $body]) {
            if ($body === $word[$start]) {
                $table[1][$start][$head] = new Derivation($body, 0);
            }
        }
    }
    for ($length = 2; $length <= $n; $length++) {
        for ($start = 0; $start + $length <= $n; $start++) {
            fillCell($table, $rules, $length, $start);
        }
    }
    if (!isset($table[$n][0][START_SYMBOL])) {
        return null;
    }
    return formatTree($table, START_SYMBOL, $n, 0);
}

function fillCell(array &$table, array $rules, int $length, int $start): void
{
    $cell = [];
    for ($split = 1; $split < $length; $split++) {
        $left = $table[$split][$start];
        $right = $table[$length - $split][$start + $split];
        foreach ($rules as [$head, $body]) {
            $isBinary = strlen($body) === 2;
            if ($isBinary && isset($left[$body[0]], $right[$body[1]])) {
                // Zachowujemy pierwsze znalezione wyprowadzenie.
                $cell[$head] ??= new Derivation($body, $split);
            }
        }
    }
    $table[$length][$start] = $cell;
}

function formatTree(
    array $table,
    string $symbol,
    int $length,
    int $start,
): string {
    $derivation = $table[$length][$start][$symbol];
    $body = $derivation->body;
    if ($length === 1) {
        return "$symbol($body)";
    }
    $split = $derivation->split;
    $left = formatTree($table, $body[0], $split, $start);
    $right = formatTree($table, $body[1], $length - $split, $start + $split);
    return "$symbol($left$right)";
}

function main(): void
{
    $ruleCount = (int) fgets(STDIN);
    $rules = [];
    for ($i = 0; $i < $ruleCount; $i++) {
        $rules[] = fscanf(STDIN, '%s %s');
    }
    $wordCount = (int) fgets(STDIN);
    for ($i = 0; $i < $wordCount; $i++) {
        echo parseCyk($rules, trim(fgets(STDIN))) ?? 'BRAK', PHP_EOL;
    }
}

main();
