<?php
// Protokół Diffiego-Hellmana: symulacja obu stron, tylko do nauki.
// Wejście: p, g, liczba wymian, a potem pary kluczy prywatnych a i b.
// Wyjście: dla każdej wymiany A, B i sekrety obu stron albo BRAK.
declare(strict_types=1);

// Jedna strona wymiany. Z kluczy prywatnych zna tylko własny.
final readonly class DiffieHellman
{
    public int $publicKey;

    public function __construct(private int $p, int $g, private int $privateKey)
    {
        $this->publicKey = computePower($g, $privateKey, $p);
    }

    public function computeSecret(int $peerKey): ?int
    {
        // Potęgi liczb 0, 1 i p - 1 można zgadnąć, nie znając wykładnika.
        if ($peerKey <= 1 || $peerKey >= $this->p - 1) {
            return null;
        }
        return computePower($peerKey, $this->privateKey, $this->p);
    }
}

// Kwadrat modułu musi mieścić się w typie int.
function computePower(int $base, int $exponent, int $modulus): int
{
    $result = 1;
    while ($exponent > 0) {
        if ($exponent % 2 === 1) {
            $result = ($result * $base) % $modulus;
        }
        $base = ($base * $base) % $modulus;
        $exponent = intdiv($exponent, 2);
    }
    return $result;
}

function main(): void
{
    $tokens = preg_split('/\s+/', trim(stream_get_contents(STDIN)));
    $numbers = array_map('intval', $tokens);
    [$p, $g, $count] = $numbers;
    $exchanges = array_chunk(array_slice($numbers, 3, 2 * $count), 2);
    foreach ($exchanges as [$a, $b]) {
        $alice = new DiffieHellman($p, $g, $a);
        $bob = new DiffieHellman($p, $g, $b);
        $aliceSecret = $alice->computeSecret($bob->publicKey);
        $bobSecret = $bob->computeSecret($alice->publicKey);
        if ($aliceSecret === null || $bobSecret === null) {
            echo "BRAK\n";
        } else {
            echo "$alice->publicKey $bob->publicKey $aliceSecret $bobSecret\n";
        }
    }
}

main();
