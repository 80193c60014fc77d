// Podpis cyfrowy RSA z ćwiczebną funkcją skrótu, tylko do nauki.
// Wejście: n e d, dokument, liczba weryfikacji i pary: dokument, podpis.
// Wyjście: skrót i podpis, a potem TAK albo NIE dla każdej weryfikacji.
import java.math.BigInteger;
import java.nio.charset.StandardCharsets;
import java.util.Scanner;

public class Main {
    static BigInteger signDocument(String document, BigInteger n,
                                   BigInteger d) {
        return computeDigest(document, n).modPow(d, n);
    }

    static boolean verifySignature(String document, BigInteger signature,
                                   BigInteger n, BigInteger e) {
        // Bez tego warunku pasowałby także podpis powiększony o n.
        if (signature.signum() < 0 || signature.compareTo(n) >= 0) {
            return false;
        }
        return signature.modPow(e, n).equals(computeDigest(document, n));
    }

    // Skrót ćwiczebny: łatwo znaleźć dla niego kolizję.
    static BigInteger computeDigest(String document, BigInteger n) {
        BigInteger digest = BigInteger.ONE;
        for (byte value : document.getBytes(StandardCharsets.UTF_8)) {
            // Typ byte ma znak, więc bajty polskich liter są w nim ujemne.
            BigInteger unsigned = BigInteger.valueOf(Byte.toUnsignedInt(value));
            digest = digest.shiftLeft(Byte.SIZE).add(unsigned).mod(n);
        }
        return digest;
    }

    public static void main(String[] args) {
        Scanner scanner = new Scanner(System.in, StandardCharsets.UTF_8);
        String[] header = scanner.nextLine().strip().split("\\s+");
        BigInteger n = new BigInteger(header[0]);
        BigInteger e = new BigInteger(header[1]);
        BigInteger d = new BigInteger(header[2]);
        String document = scanner.nextLine();
        BigInteger digest = computeDigest(document, n);
        System.out.println(digest + " " + signDocument(document, n, d));
        int count = Integer.parseInt(scanner.nextLine().strip());
        for (int i = 0; i < count; i++) {
            String received = scanner.nextLine();
            BigInteger signature = new BigInteger(scanner.nextLine().strip());
            boolean isValid = verifySignature(received, signature, n, e);
            System.out.println(isValid ? "TAK" : "NIE");
        }
    }
}
