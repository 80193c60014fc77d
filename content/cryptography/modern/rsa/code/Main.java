// Algorytm RSA bez dopełnienia, tylko do nauki.
// Wejście: p, q, e, liczba wiadomości, a potem wiadomości.
// Wyjście: n i d, potem szyfrogramy z odczytanymi wiadomościami, albo BRAK.
import static java.math.BigInteger.ONE;

import java.math.BigInteger;
import java.util.Optional;
import java.util.Scanner;

public class Main {
    record RsaKey(BigInteger modulus, BigInteger exponent) {}

    record KeyPair(RsaKey publicKey, RsaKey privateKey) {}

    static Optional<KeyPair> generateRsaKeys(BigInteger p, BigInteger q,
                                             BigInteger e) {
        BigInteger totient = p.subtract(ONE).multiply(q.subtract(ONE));
        // Odwrotność istnieje tylko dla liczb względnie pierwszych.
        if (!e.gcd(totient).equals(ONE)) {
            return Optional.empty();
        }
        BigInteger n = p.multiply(q);
        BigInteger d = e.modInverse(totient);
        return Optional.of(new KeyPair(new RsaKey(n, e), new RsaKey(n, d)));
    }

    // Wiadomość musi być nieujemna i mniejsza od modułu.
    static BigInteger encryptMessage(BigInteger message, RsaKey publicKey) {
        return message.modPow(publicKey.exponent(), publicKey.modulus());
    }

    static BigInteger decryptMessage(BigInteger ciphertext, RsaKey privateKey) {
        return ciphertext.modPow(privateKey.exponent(), privateKey.modulus());
    }

    public static void main(String[] args) {
        Scanner scanner = new Scanner(System.in);
        BigInteger p = scanner.nextBigInteger();
        BigInteger q = scanner.nextBigInteger();
        BigInteger e = scanner.nextBigInteger();
        Optional<KeyPair> keys = generateRsaKeys(p, q, e);
        if (keys.isEmpty()) {
            System.out.println("BRAK");
            return;
        }
        RsaKey publicKey = keys.get().publicKey();
        RsaKey privateKey = keys.get().privateKey();
        System.out.println(privateKey.modulus() + " " + privateKey.exponent());
        int count = scanner.nextInt();
        for (int i = 0; i < count; i++) {
            BigInteger message = scanner.nextBigInteger();
            BigInteger ciphertext = encryptMessage(message, publicKey);
            BigInteger decrypted = decryptMessage(ciphertext, privateKey);
            System.out.println(ciphertext + " " + decrypted);
        }
    }
}
