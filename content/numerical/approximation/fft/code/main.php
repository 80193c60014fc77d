<?php
// Szybka transformata Fouriera i oparte na niej mnożenie wielomianów.
// Wejście: długości obu wielomianów, potem współczynniki od wyrazu wolnego.
// Wyjście: współczynniki iloczynu w jednym wierszu.
declare(strict_types=1);

function reverseBits(int $index, int $n): int
{
    $reversed = 0;
    for ($bit = 1; $bit < $n; $bit *= 2) {
        $reversed = 2 * $reversed + ($index % 2);
        $index = intdiv($index, 2);
    }
    return $reversed;
}

// Długość ciągu musi być potęgą dwójki. Części rzeczywiste i urojone są
// w osobnych tablicach, bo obiekty zajęłyby kilka razy więcej pamięci.
function fft(array $aRe, array $aIm, bool $inverse = false): array
{
    $n = count($aRe);
    $angle = (($inverse ? 2 : -2) * M_PI) / $n;
    // Każdy pierwiastek liczymy osobno, żeby błędy się nie kumulowały.
    $rootsRe = [];
    $rootsIm = [];
    for ($k = 0; $k < intdiv($n, 2); $k++) {
        $rootsRe[] = cos($angle * $k);
        $rootsIm[] = sin($angle * $k);
    }
    // Transformata jest liniowa, więc przez n można podzielić już dane.
    $scale = $inverse ? 1.0 / $n : 1.0;
    $re = [];
    $im = [];
    for ($j = 0; $j < $n; $j++) {
        $reversed = reverseBits($j, $n);
        $re[] = $scale * $aRe[$reversed];
        $im[] = $scale * $aIm[$reversed];
    }
    // Bloki długości `half` są już gotowymi transformatami.
    for ($half = 1; $half < $n; $half *= 2) {
        $stride = intdiv($n, 2 * $half);
        for ($start = 0; $start < $n; $start += 2 * $half) {
            for ($k = 0; $k < $half; $k++) {
                $low = $start + $k;
                $high = $low + $half;
                $wRe = $rootsRe[$k * $stride];
                $wIm = $rootsIm[$k * $stride];
                $tRe = $wRe * $re[$high] - $wIm * $im[$high];
                $tIm = $wRe * $im[$high] + $wIm * $re[$high];
                $re[$high] = $re[$low] - $tRe;
                $im[$high] = $im[$low] - $tIm;
                $re[$low] += $tRe;
                $im[$low] += $tIm;
            }
        }
    }
    return [$re, $im];
}

function multiplyPolynomials(array $a, array $b): array
{
    // Transformata musi pomieścić wszystkie współczynniki iloczynu.
    $productLength = count($a) + count($b) - 1;
    $n = 1;
    while ($n < $productLength) {
        $n *= 2;
    }
    $zeros = array_fill(0, $n, 0);
    [$aRe, $aIm] = fft(array_pad($a, $n, 0), $zeros);
    [$bRe, $bIm] = fft(array_pad($b, $n, 0), $zeros);
    $re = [];
    $im = [];
    for ($k = 0; $k < $n; $k++) {
        $re[] = $aRe[$k] * $bRe[$k] - $aIm[$k] * $bIm[$k];
        $im[] = $aRe[$k] * $bIm[$k] + $aIm[$k] * $bRe[$k];
    }
    [$product] = fft($re, $im, inverse: true);
    return array_map(
        fn(float $value): int => (int) round($value),
        array_slice($product, 0, $productLength),
    );
}

function main(): void
{
    $tokens = preg_split('/\s+/', trim(stream_get_contents(STDIN)));
    $numbers = array_map('intval', $tokens);
    [$aLength, $bLength] = $numbers;
    $a = array_slice($numbers, 2, $aLength);
    $b = array_slice($numbers, 2 + $aLength, $bLength);
    echo implode(' ', multiplyPolynomials($a, $b)), "\n";
}

main();
