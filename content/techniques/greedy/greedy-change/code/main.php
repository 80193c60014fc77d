<?php
// Zachłanne wydawanie reszty: zawsze największy nominał, który się mieści.
// Wejście: n (co najmniej 1) i kwota, a potem n różnych dodatnich nominałów.
// Wyjście: liczba monet i wiersze „nominał sztuki” albo BRAK.
declare(strict_types=1);

/**
 * Zwraca null, gdy metoda utknie, choć inny zestaw monet może istnieć.
 *
 * @param list<int> $denominations
 * @return array<int, int>|null liczby sztuk użytych nominałów
 */
function makeGreedyChange(array $denominations, int $amount): ?array
{
    rsort($denominations);
    $change = [];
    $remaining = $amount;
    foreach ($denominations as $denomination) {
        // Jedno dzielenie zastępuje wielokrotne odejmowanie tej samej monety.
        $count = intdiv($remaining, $denomination);
        $remaining %= $denomination;
        if ($count > 0) {
            $change[$denomination] = $count;
        }
    }
    return $remaining === 0 ? $change : null;
}

function main(): void
{
    $tokens = preg_split('/\s+/', trim(stream_get_contents(STDIN)));
    $numbers = array_map('intval', $tokens);
    [$n, $amount] = $numbers;
    $change = makeGreedyChange(array_slice($numbers, 2, $n), $amount);
    if ($change === null) {
        echo 'BRAK', PHP_EOL;
        return;
    }
    echo array_sum($change), PHP_EOL;
    foreach ($change as $denomination => $count) {
        echo "$denomination $count", PHP_EOL;
    }
}

main();
