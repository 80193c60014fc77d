<?php
// Szyfr Vernama: xor wiadomości z niezużytymi jeszcze bajtami klucza.
// Wejście: klucz, q, a potem q wiadomości; bajty zapisane szesnastkowo.
// Wyjście: wynik dla każdej wiadomości albo BRAK, gdy klucza nie wystarcza.
declare(strict_types=1);

final class OneTimePad
{
    private int $usedCount = 0;

    public function __construct(private readonly string $key) {}

    /** Szyfruje lub odszyfrowuje. Bez zapasu klucza zwraca null. */
    public function xorMessage(string $message): ?string
    {
        $length = strlen($message);
        if ($this->usedCount + $length > strlen($this->key)) {
            return null;
        }
        // Na dwóch napisach operator ^ działa bajt po bajcie.
        $result = $message ^ substr($this->key, $this->usedCount, $length);
        // Licznik tylko rośnie, więc żaden bajt klucza nie posłuży dwa razy.
        $this->usedCount += $length;
        return $result;
    }
}

function readHex(): string
{
    return (string) hex2bin(trim((string) fgets(STDIN)));
}

function main(): void
{
    $pad = new OneTimePad(readHex());
    $messageCount = (int) fgets(STDIN);
    for ($i = 0; $i < $messageCount; $i++) {
        $result = $pad->xorMessage(readHex());
        echo $result === null ? 'BRAK' : bin2hex($result), PHP_EOL;
    }
}

main();
