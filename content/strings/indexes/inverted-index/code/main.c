// Indeks odwrócony: znajduje dokumenty ze wszystkimi słowami zapytania.
// Wejście: n i n dokumentów, q i q niepustych zapytań, po jednym w wierszu.
// Wyjście: dla każdego zapytania liczba dokumentów i ich numery od zera.
#include <stdio.h>
#include <stdlib.h>
#include <string.h>

enum { BUCKET_COUNT = 65521, MAX_LINE_LENGTH = 10000 };

static const char SEPARATORS[] = " \r\n";

// Rosnące numery dokumentów.
typedef struct {
    int *ids;
    int count;
    int capacity;
} Postings;

typedef struct Entry {
    struct Entry *next;
    Postings postings;
    char word[];
} Entry;

// Słownik to tablica haszująca z łańcuchami. Pusty indeks jest wyzerowany.
typedef struct {
    Entry *buckets[BUCKET_COUNT];
    int document_count;
} InvertedIndex;

static void *resize_memory(void *memory, size_t size) {
    memory = realloc(memory, size);
    if (memory == NULL) {
        exit(EXIT_FAILURE);
    }
    return memory;
}

static void append_id(Postings *list, int id) {
    if (list->count == list->capacity) {
        list->capacity = 2 * list->capacity + 1;
        list->ids = resize_memory(list->ids, list->capacity * sizeof id);
    }
    list->ids[list->count++] = id;
}

static unsigned hash_word(const char *word) {
    unsigned hash = 0;
    for (size_t i = 0; word[i] != '\0'; i++) {
        hash = (hash * 257 + (unsigned char)word[i]) % BUCKET_COUNT;
    }
    return hash;
}

static Entry *find_entry(const InvertedIndex *index, const char *word) {
    Entry *entry = index->buckets[hash_word(word)];
    while (entry != NULL && strcmp(entry->word, word) != 0) {
        entry = entry->next;
    }
    return entry;
}

static Entry *add_entry(InvertedIndex *index, const char *word) {
    Entry **bucket = &index->buckets[hash_word(word)];
    Entry *entry = resize_memory(NULL, sizeof *entry + strlen(word) + 1);
    entry->next = *bucket;
    entry->postings = (Postings){0};
    strcpy(entry->word, word);
    *bucket = entry;
    return entry;
}

// Dzielenie na słowa modyfikuje napis document.
void add_document(InvertedIndex *index, char *document) {
    int id = index->document_count++;
    char *word = strtok(document, SEPARATORS);
    for (; word != NULL; word = strtok(NULL, SEPARATORS)) {
        Entry *entry = find_entry(index, word);
        if (entry == NULL) {
            entry = add_entry(index, word);
        }
        Postings *list = &entry->postings;
        // Bieżący numer może stać tylko na końcu listy.
        if (list->count == 0 || list->ids[list->count - 1] != id) {
            append_id(list, id);
        }
    }
}

// Zostawia w first tylko te numery, które są też w second.
static void intersect_lists(Postings *first, const Postings *second) {
    int common_count = 0;
    int i = 0;
    int j = 0;
    while (i < first->count && j < second->count) {
        if (first->ids[i] == second->ids[j]) {
            first->ids[common_count++] = first->ids[i];
            i++;
            j++;
        } else if (first->ids[i] < second->ids[j]) {
            i++;
        } else {
            j++;
        }
    }
    first->count = common_count;
}

static int compare_counts(const void *a, const void *b) {
    return ((const Postings *)a)->count - ((const Postings *)b)->count;
}

// Modyfikuje napis query. Pole ids wyniku zwalnia wywołujący.
Postings find_documents(const InvertedIndex *index, char *query) {
    size_t max_word_count = strlen(query) / 2 + 1;
    Postings *lists = resize_memory(NULL, max_word_count * sizeof *lists);
    int k = 0;
    char *word = strtok(query, SEPARATORS);
    for (; word != NULL; word = strtok(NULL, SEPARATORS)) {
        const Entry *entry = find_entry(index, word);
        lists[k++] = entry != NULL ? entry->postings : (Postings){0};
    }
    // Najkrótsza lista ogranicza długość każdego wyniku pośredniego.
    qsort(lists, k, sizeof *lists, compare_counts);
    Postings result = {0};
    for (int i = 0; k > 0 && i < lists[0].count; i++) {
        append_id(&result, lists[0].ids[i]);
    }
    for (int i = 1; i < k; i++) {
        intersect_lists(&result, &lists[i]);
    }
    free(lists);
    return result;
}

void free_index(InvertedIndex *index) {
    for (int i = 0; i < BUCKET_COUNT; i++) {
        while (index->buckets[i] != NULL) {
            Entry *entry = index->buckets[i];
            index->buckets[i] = entry->next;
            free(entry->postings.ids);
            free(entry);
        }
    }
}

// Następne wywołanie nadpisuje zwrócony wiersz.
static char *read_line(void) {
    static char line[MAX_LINE_LENGTH + sizeof "\r\n"];
    if (fgets(line, sizeof line, stdin) == NULL) {
        exit(EXIT_FAILURE);
    }
    return line;
}

int main(void) {
    static InvertedIndex index;
    int n = atoi(read_line());
    for (int i = 0; i < n; i++) {
        add_document(&index, read_line());
    }
    int q = atoi(read_line());
    for (int i = 0; i < q; i++) {
        Postings result = find_documents(&index, read_line());
        printf("%d", result.count);
        for (int j = 0; j < result.count; j++) {
            printf(" %d", result.ids[j]);
        }
        putchar('\n');
        free(result.ids);
    }
    free_index(&index);
    return EXIT_SUCCESS;
}
