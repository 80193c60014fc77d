<?php
// Maszyna Turinga: wykonuje podane reguły, najwyżej t kroków.
// Wejście: m i t, m reguł (stan, symbol, nowy stan, zapis, L lub P) i słowo.
// Wyjście: czy stanęła (TAK lub NIE), stan i liczba kroków, zawartość taśmy.
declare(strict_types=1);

const BLANK = '_';

// $rules[$state][$symbol] to nowy stan, zapisywany symbol i przesunięcie.
function runTuringMachine(array $rules, string $word, int $stepLimit): array
{
    // W t krokach głowica nie odejdzie dalej niż o t komórek.
    $padding = str_repeat(BLANK, $stepLimit);
    $tape = $padding . $word . $padding;
    $head = $stepLimit;
    $state = 0;
    $stepCount = 0;
    while (isset($rules[$state][$tape[$head]]) && $stepCount < $stepLimit) {
        [$state, $writtenSymbol, $shift] = $rules[$state][$tape[$head]];
        $tape[$head] = $writtenSymbol;
        $head += $shift;
        $stepCount++;
    }
    return [
        'halted' => !isset($rules[$state][$tape[$head]]),
        'state' => $state,
        'stepCount' => $stepCount,
        'tape' => trim($tape, BLANK),
    ];
}

function main(): void
{
    $tokens = preg_split('/\s+/', trim(stream_get_contents(STDIN)));
    $ruleCount = (int) $tokens[0];
    $stepLimit = (int) $tokens[1];
    $rules = [];
    foreach (array_chunk(array_slice($tokens, 2, 5 * $ruleCount), 5) as $row) {
        [$state, $symbol, $nextState, $writtenSymbol, $move] = $row;
        $rule = [(int) $nextState, $writtenSymbol, $move === 'P' ? 1 : -1];
        $rules[(int) $state][$symbol] = $rule;
    }

    $outcome = runTuringMachine($rules, end($tokens), $stepLimit);
    echo $outcome['halted'] ? 'TAK' : 'NIE', PHP_EOL;
    echo $outcome['state'], ' ', $outcome['stepCount'], PHP_EOL;
    echo $outcome['tape'] === '' ? BLANK : $outcome['tape'], PHP_EOL;
}

main();
