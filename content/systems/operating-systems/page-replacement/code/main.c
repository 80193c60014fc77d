// Zastępowanie stron: liczy braki stron dla czterech reguł wyboru ofiary.
// Wejście: n i liczba ramek k, a potem n numerów stron.
// Wyjście: liczby braków dla FIFO, LRU, OPT i algorytmu zegarowego.
#include <stdio.h>
#include <stdlib.h>

enum { NO_PAGE = -1 };

typedef enum { FIFO, LRU, OPT } Policy;

static int *create_array(int count, int value) {
    int *items = malloc((size_t)count * sizeof *items);
    if (items == NULL && count > 0) {
        exit(EXIT_FAILURE);
    }
    for (int i = 0; i < count; i++) {
        items[i] = value;
    }
    return items;
}

// Przeszukuje indeksy [start, end). Zwraca end, gdy wartości tam nie ma.
static int find_index(const int *items, int start, int end, int value) {
    int index = start;
    while (index < end && items[index] != value) {
        index++;
    }
    return index;
}

// Ofiarę wskazuje najmniejszy klucz, więc puste ramki idą pierwsze.
static int find_victim(const int *keys, int frame_count) {
    int victim = 0;
    for (int frame = 1; frame < frame_count; frame++) {
        if (keys[frame] < keys[victim]) {
            victim = frame;
        }
    }
    return victim;
}

int count_page_faults(const int *pages, int n, int frame_count, Policy policy) {
    int *frames = create_array(frame_count, NO_PAGE);
    int *keys = create_array(frame_count, -1);
    int fault_count = 0;
    for (int time = 0; time < n; time++) {
        int frame = find_index(frames, 0, frame_count, pages[time]);
        if (frame == frame_count) {
            fault_count++;
            frame = find_victim(keys, frame_count);
            frames[frame] = pages[time];
            keys[frame] = time;
        }
        if (policy == LRU) {
            keys[frame] = time;
        } else if (policy == OPT) {
            keys[frame] = n - find_index(pages, time + 1, n, pages[time]);
        }
    }
    free(frames);
    free(keys);
    return fault_count;
}

int count_clock_faults(const int *pages, int n, int frame_count) {
    int *frames = create_array(frame_count, NO_PAGE);
    int *referenced = create_array(frame_count, 0);
    int hand = 0;
    int fault_count = 0;
    for (int time = 0; time < n; time++) {
        int frame = find_index(frames, 0, frame_count, pages[time]);
        if (frame == frame_count) {
            fault_count++;
            // Najpóźniej po pełnym obiegu wskazówka trafi na wyzerowany bit.
            while (referenced[hand]) {
                referenced[hand] = 0;
                hand = (hand + 1) % frame_count;
            }
            frame = hand;
            frames[frame] = pages[time];
            hand = (hand + 1) % frame_count;
        }
        referenced[frame] = 1;
    }
    free(frames);
    free(referenced);
    return fault_count;
}

static int read_number(void) {
    int number;
    if (scanf("%d", &number) != 1) {
        exit(EXIT_FAILURE);
    }
    return number;
}

int main(void) {
    int n = read_number();
    int frame_count = read_number();
    int *pages = create_array(n, NO_PAGE);
    for (int i = 0; i < n; i++) {
        pages[i] = read_number();
    }
    for (Policy policy = FIFO; policy <= OPT; policy++) {
        printf("%d ", count_page_faults(pages, n, frame_count, policy));
    }
    printf("%d\n", count_clock_faults(pages, n, frame_count));
    free(pages);
    return EXIT_SUCCESS;
}
