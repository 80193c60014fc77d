// Haszowanie spójne: pierścień, na którym każdy serwer ma v punktów.
// Wejście: v i q, a potem q poleceń: + serwer, - serwer lub ? klucz.
// Wyjście: dla każdego klucza jego serwer albo BRAK.
#include <stdint.h>
#include <stdio.h>
#include <stdlib.h>
#include <string.h>

#define MAX_NAME_LENGTH 32
#define FNV_OFFSET 2166136261u
#define FNV_PRIME 16777619u
#define MIX_MULTIPLIER 0x45D9F3Bu

typedef struct {
    uint32_t position;
    char server[MAX_NAME_LENGTH + 1];
} Point;

typedef struct {
    // Punkty są uporządkowane według pozycji, a przy remisie według nazwy.
    Point *points;
    size_t point_count;
    size_t points_per_server;
} HashRing;

static uint32_t hash_text(const char *text) {
    uint32_t hash = FNV_OFFSET;
    for (; *text != '\0'; text++) {
        hash = (hash ^ (unsigned char)*text) * FNV_PRIME;
    }
    // Bez mieszania punkty jednego serwera leżałyby blisko siebie.
    hash = (hash ^ (hash >> 16)) * MIX_MULTIPLIER;
    hash = (hash ^ (hash >> 16)) * MIX_MULTIPLIER;
    return hash ^ (hash >> 16);
}

static int compare_points(const void *left, const void *right) {
    const Point *a = left;
    const Point *b = right;
    if (a->position != b->position) {
        return a->position < b->position ? -1 : 1;
    }
    return strcmp(a->server, b->server);
}

void remove_server(HashRing *ring, const char *server) {
    size_t kept_count = 0;
    for (size_t i = 0; i < ring->point_count; i++) {
        if (strcmp(ring->points[i].server, server) != 0) {
            ring->points[kept_count++] = ring->points[i];
        }
    }
    ring->point_count = kept_count;
}

void add_server(HashRing *ring, const char *server) {
    // Ponowne dodanie serwera nie powinno powielić jego punktów.
    remove_server(ring, server);
    size_t new_count = ring->point_count + ring->points_per_server;
    ring->points = realloc(ring->points, new_count * sizeof(Point));
    if (ring->points == NULL) {
        exit(EXIT_FAILURE);
    }
    for (size_t i = 0; i < ring->points_per_server; i++) {
        char label[2 * MAX_NAME_LENGTH];
        snprintf(label, sizeof label, "%s:%zu", server, i);
        Point *point = &ring->points[ring->point_count++];
        point->position = hash_text(label);
        snprintf(point->server, sizeof point->server, "%s", server);
    }
    qsort(ring->points, ring->point_count, sizeof(Point), compare_points);
}

// Zwraca NULL dla pustego pierścienia. Wynik jest ważny do zmiany serwerów.
const char *find_server(const HashRing *ring, const char *key) {
    if (ring->point_count == 0) {
        return NULL;
    }
    uint32_t position = hash_text(key);
    size_t low = 0;
    size_t high = ring->point_count;
    while (low < high) {
        size_t middle = low + (high - low) / 2;
        if (ring->points[middle].position < position) {
            low = middle + 1;
        } else {
            high = middle;
        }
    }
    return ring->points[low % ring->point_count].server;
}

void free_ring(HashRing *ring) {
    free(ring->points);
}

int main(void) {
    HashRing ring = {0};
    int command_count;
    if (scanf("%zu %d", &ring.points_per_server, &command_count) != 2) {
        return EXIT_FAILURE;
    }
    for (int i = 0; i < command_count; i++) {
        char command;
        char name[MAX_NAME_LENGTH + 1];
        if (scanf(" %c %32s", &command, name) != 2) {
            break;
        }
        if (command == '+') {
            add_server(&ring, name);
        } else if (command == '-') {
            remove_server(&ring, name);
        } else {
            const char *server = find_server(&ring, name);
            puts(server != NULL ? server : "BRAK");
        }
    }
    free_ring(&ring);
    return EXIT_SUCCESS;
}
