// Zastępowanie stron: liczy braki stron dla czterech reguł wyboru ofiary.
// Wejście: n i liczba ramek k, a potem n numerów stron.
// Wyjście: liczby braków dla FIFO, LRU, OPT i algorytmu zegarowego.
import java.util.Arrays;
import java.util.Locale;
import java.util.Scanner;

public class Main {
    static final int NO_PAGE = -1;

    enum Policy { FIFO, LRU, OPT }

    // Zwraca długość tablicy, gdy od indeksu start wartość nie występuje.
    static int findIndex(int[] items, int value, int start) {
        int index = start;
        while (index < items.length && items[index] != value) {
            index++;
        }
        return index;
    }

    static int countPageFaults(int[] pages, int frameCount, Policy policy) {
        int[] frames = new int[frameCount];
        Arrays.fill(frames, NO_PAGE);
        // Ofiarę wskazuje najmniejszy klucz, więc puste ramki idą pierwsze.
        int[] keys = new int[frameCount];
        Arrays.fill(keys, -1);
        int faultCount = 0;
        for (int time = 0; time < pages.length; time++) {
            int page = pages[time];
            int frame = findIndex(frames, page, 0);
            if (frame == frameCount) {
                faultCount++;
                int smallestKey = Arrays.stream(keys).min().orElseThrow();
                frame = findIndex(keys, smallestKey, 0);
                frames[frame] = page;
                keys[frame] = time;
            }
            if (policy == Policy.LRU) {
                keys[frame] = time;
            } else if (policy == Policy.OPT) {
                keys[frame] = pages.length - findIndex(pages, page, time + 1);
            }
        }
        return faultCount;
    }

    static int countClockFaults(int[] pages, int frameCount) {
        int[] frames = new int[frameCount];
        Arrays.fill(frames, NO_PAGE);
        boolean[] referenced = new boolean[frameCount];
        int hand = 0;
        int faultCount = 0;
        for (int page : pages) {
            int frame = findIndex(frames, page, 0);
            if (frame == frameCount) {
                faultCount++;
                // Najpóźniej po pełnym obiegu wskazówka trafi na zero.
                while (referenced[hand]) {
                    referenced[hand] = false;
                    hand = (hand + 1) % frameCount;
                }
                frame = hand;
                frames[frame] = page;
                hand = (hand + 1) % frameCount;
            }
            referenced[frame] = true;
        }
        return faultCount;
    }

    public static void main(String[] args) {
        Scanner input = new Scanner(System.in).useLocale(Locale.ROOT);
        int[] pages = new int[input.nextInt()];
        int frameCount = input.nextInt();
        for (int i = 0; i < pages.length; i++) {
            pages[i] = input.nextInt();
        }
        for (Policy policy : Policy.values()) {
            System.out.print(countPageFaults(pages, frameCount, policy) + " ");
        }
        System.out.println(countClockFaults(pages, frameCount));
    }
}
