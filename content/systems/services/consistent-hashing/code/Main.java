// Haszowanie spójne: pierścień, na którym każdy serwer ma v punktów.
// Wejście: v i q, a potem q poleceń: + serwer, - serwer lub ? klucz.
// Wyjście: dla każdego klucza jego serwer albo BRAK.
import java.nio.charset.StandardCharsets;
import java.util.ArrayList;
import java.util.Collections;
import java.util.Comparator;
import java.util.List;
import java.util.Optional;
import java.util.Scanner;

public class Main {
    static class HashRing {
        private record Point(long position, String server) {}

        private static final int FNV_OFFSET = 0x811C9DC5;
        private static final int FNV_PRIME = 16777619;
        private static final int MIX_MULTIPLIER = 0x45D9F3B;
        private static final Comparator<Point> ORDER =
            Comparator.comparingLong(Point::position)
                .thenComparing(Point::server);

        private final int pointsPerServer;
        private final List<Point> points = new ArrayList<>();

        HashRing(int pointsPerServer) {
            this.pointsPerServer = pointsPerServer;
        }

        void addServer(String server) {
            // Ponowne dodanie serwera nie powinno powielić jego punktów.
            removeServer(server);
            for (int i = 0; i < pointsPerServer; i++) {
                points.add(new Point(hashText(server + ":" + i), server));
            }
            points.sort(ORDER);
        }

        void removeServer(String server) {
            points.removeIf(point -> point.server().equals(server));
        }

        Optional<String> findServer(String key) {
            if (points.isEmpty()) {
                return Optional.empty();
            }
            // Punktu z pustą nazwą nie ma, więc wyszukiwanie zwraca -i - 1,
            // gdzie i to indeks pierwszego większego punktu.
            Point target = new Point(hashText(key), "");
            int index = -Collections.binarySearch(points, target, ORDER) - 1;
            return Optional.of(points.get(index % points.size()).server());
        }

        private static long hashText(String text) {
            int hash = FNV_OFFSET;
            for (byte value : text.getBytes(StandardCharsets.UTF_8)) {
                hash = (hash ^ Byte.toUnsignedInt(value)) * FNV_PRIME;
            }
            // Bez mieszania punkty jednego serwera leżałyby blisko siebie.
            hash = (hash ^ (hash >>> 16)) * MIX_MULTIPLIER;
            hash = (hash ^ (hash >>> 16)) * MIX_MULTIPLIER;
            return Integer.toUnsignedLong(hash ^ (hash >>> 16));
        }
    }

    public static void main(String[] args) {
        Scanner input = new Scanner(System.in);
        HashRing ring = new HashRing(input.nextInt());
        int commandCount = input.nextInt();
        for (int i = 0; i < commandCount; i++) {
            String command = input.next();
            String name = input.next();
            if (command.equals("+")) {
                ring.addServer(name);
            } else if (command.equals("-")) {
                ring.removeServer(name);
            } else {
                System.out.println(ring.findServer(name).orElse("BRAK"));
            }
        }
    }
}
