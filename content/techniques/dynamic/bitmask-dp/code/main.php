<?php
// Programowanie dynamiczne na maskach bitowych: najtańszy przydział zadań.
// Wejście: n (najwyżej 20), a potem koszty n zadań dla każdej z n osób.
// Wyjście: najmniejszy łączny koszt, a pod nim zadania kolejnych osób.
declare(strict_types=1);

/**
 * @param list<list<int>> $costs
 * @return array{int, list<int>} najmniejszy koszt i zadania kolejnych osób
 */
function assignTasks(array $costs): array
{
    $fullMask = (1 << count($costs)) - 1;
    $bestCosts = array_fill(0, $fullMask + 1, PHP_INT_MAX);
    $lastTasks = array_fill(0, $fullMask + 1, 0);
    $bestCosts[0] = 0;
    for ($mask = 1; $mask <= $fullMask; $mask++) {
        // Zadania z maski dostało tyle pierwszych osób, ile ma ona jedynek.
        $person = substr_count(decbin($mask), '1') - 1;
        foreach ($costs[$person] as $task => $taskCost) {
            $bit = 1 << $task;
            if (($mask & $bit) === 0) {
                continue;
            }
            $cost = $bestCosts[$mask ^ $bit] + $taskCost;
            if ($cost < $bestCosts[$mask]) {
                $bestCosts[$mask] = $cost;
                $lastTasks[$mask] = $task;
            }
        }
    }

    // Cofamy zapamiętane wybory, od ostatniej osoby do pierwszej.
    $tasks = [];
    $remaining = $fullMask;
    while ($remaining !== 0) {
        $tasks[] = $lastTasks[$remaining];
        $remaining ^= 1 << $lastTasks[$remaining];
    }
    return [$bestCosts[$fullMask], array_reverse($tasks)];
}

function main(): void
{
    $tokens = preg_split('/\s+/', trim(stream_get_contents(STDIN)));
    $numbers = array_map('intval', $tokens);
    $n = array_shift($numbers);
    $costs = $n > 0 ? array_chunk($numbers, $n) : [];
    [$cost, $tasks] = assignTasks($costs);
    echo $cost, PHP_EOL;
    echo implode(' ', $tasks), PHP_EOL;
}

main();
