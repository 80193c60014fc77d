<?php
// Najdłuższe wspólne podsłowo, czyli spójny fragment obu napisów.
// Wejście: dwa wiersze, a i b.
// Wyjście: długość podsłowa, a pod nią samo podsłowo.
declare(strict_types=1);

function findLongestCommonSubstring(string $a, string $b): string
{
    // Pole $j: długość wspólnego sufiksu prefiksów o długościach $i oraz $j.
    $suffixLengths = array_fill(0, strlen($b) + 1, 0);
    $bestLength = 0;
    $bestEnd = 0;
    for ($i = 1; $i <= strlen($a); $i++) {
        // Malejąco, bo pole $j - 1 musi pochodzić z poprzedniego wiersza.
        for ($j = strlen($b); $j > 0; $j--) {
            $isEqual = $a[$i - 1] === $b[$j - 1];
            $suffixLengths[$j] = $isEqual ? $suffixLengths[$j - 1] + 1 : 0;
            if ($suffixLengths[$j] > $bestLength) {
                $bestLength = $suffixLengths[$j];
                $bestEnd = $i;
            }
        }
    }
    return substr($a, $bestEnd - $bestLength, $bestLength);
}

function main(): void
{
    $a = rtrim((string) fgets(STDIN), "\r\n");
    $b = rtrim((string) fgets(STDIN), "\r\n");
    $substring = findLongestCommonSubstring($a, $b);
    echo strlen($substring), PHP_EOL, $substring, PHP_EOL;
}

main();
