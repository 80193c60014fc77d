// Protokół Diffiego-Hellmana: symulacja obu stron, tylko do nauki.
// Wejście: p, g, liczba wymian, a potem pary kluczy prywatnych a i b.
// Wyjście: dla każdej wymiany A, B i sekrety obu stron albo BRAK.
import java.math.BigInteger;
import java.util.Optional;
import java.util.Scanner;

public class Main {
    // Jedna strona wymiany. Z kluczy prywatnych zna tylko własny.
    record DiffieHellman(BigInteger p, BigInteger g, BigInteger privateKey) {
        BigInteger computePublicKey() {
            return g.modPow(privateKey, p);
        }

        Optional<BigInteger> computeSecret(BigInteger peerKey) {
            // Potęgi liczb 0, 1 i p - 1 można zgadnąć, nie znając wykładnika.
            if (peerKey.compareTo(BigInteger.ONE) <= 0
                || peerKey.compareTo(p.subtract(BigInteger.ONE)) >= 0) {
                return Optional.empty();
            }
            return Optional.of(peerKey.modPow(privateKey, p));
        }
    }

    public static void main(String[] args) {
        Scanner scanner = new Scanner(System.in);
        BigInteger p = scanner.nextBigInteger();
        BigInteger g = scanner.nextBigInteger();
        int count = scanner.nextInt();
        for (int i = 0; i < count; i++) {
            var alice = new DiffieHellman(p, g, scanner.nextBigInteger());
            var bob = new DiffieHellman(p, g, scanner.nextBigInteger());
            BigInteger aliceKey = alice.computePublicKey();
            BigInteger bobKey = bob.computePublicKey();
            Optional<BigInteger> aliceSecret = alice.computeSecret(bobKey);
            Optional<BigInteger> bobSecret = bob.computeSecret(aliceKey);
            if (aliceSecret.isPresent() && bobSecret.isPresent()) {
                System.out.printf("%s %s %s %s%n", aliceKey, bobKey,
                                  aliceSecret.get(), bobSecret.get());
            } else {
                System.out.println("BRAK");
            }
        }
    }
}
