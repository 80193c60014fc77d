<?php
// Zastępowanie stron: liczy braki stron dla czterech reguł wyboru ofiary.
// Wejście: n i liczba ramek k, a potem n numerów stron.
// Wyjście: liczby braków dla FIFO, LRU, OPT i algorytmu zegarowego.
declare(strict_types=1);

enum Policy
{
    case Fifo;
    case Lru;
    case Opt;
}

function findNextUse(array $pages, int $time): int
{
    $nextUse = $time + 1;
    while ($nextUse < count($pages) && $pages[$nextUse] !== $pages[$time]) {
        $nextUse++;
    }
    return $nextUse;
}

function countPageFaults(array $pages, int $frameCount, Policy $policy): int
{
    $frames = array_fill(0, $frameCount, null);
    // Ofiarę wskazuje najmniejszy klucz, więc puste ramki idą pierwsze.
    $keys = array_fill(0, $frameCount, -1);
    $faultCount = 0;
    foreach ($pages as $time => $page) {
        $frame = array_search($page, $frames, true);
        if ($frame === false) {
            $faultCount++;
            $frame = array_search(min($keys), $keys, true);
            $frames[$frame] = $page;
            $keys[$frame] = $time;
        }
        if ($policy === Policy::Lru) {
            $keys[$frame] = $time;
        } elseif ($policy === Policy::Opt) {
            $keys[$frame] = count($pages) - findNextUse($pages, $time);
        }
    }
    return $faultCount;
}

function countClockFaults(array $pages, int $frameCount): int
{
    $frames = array_fill(0, $frameCount, null);
    $referenced = array_fill(0, $frameCount, false);
    $hand = 0;
    $faultCount = 0;
    foreach ($pages as $page) {
        $frame = array_search($page, $frames, true);
        if ($frame === false) {
            $faultCount++;
            // Najpóźniej po pełnym obiegu wskazówka trafi na wyzerowany bit.
            while ($referenced[$hand]) {
                $referenced[$hand] = false;
                $hand = ($hand + 1) % $frameCount;
            }
            $frame = $hand;
            $frames[$frame] = $page;
            $hand = ($hand + 1) % $frameCount;
        }
        $referenced[$frame] = true;
    }
    return $faultCount;
}

function main(): void
{
    $tokens = preg_split('/\s+/', trim(stream_get_contents(STDIN)));
    $frameCount = (int) $tokens[1];
    $pages = array_map(intval(...), array_slice($tokens, 2));
    foreach (Policy::cases() as $policy) {
        echo countPageFaults($pages, $frameCount, $policy), ' ';
    }
    echo countClockFaults($pages, $frameCount), PHP_EOL;
}

main();
