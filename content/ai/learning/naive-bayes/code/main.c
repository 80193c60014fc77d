// Naiwny klasyfikator Bayesa: rozpoznaje klasę tekstu po częstości słów.
// Wejście: n, c, q, n par (klasa, tekst) i q tekstów (liczba słów, słowa).
// Wyjście: dla każdego z q tekstów klasa i prawdopodobieństwa wszystkich klas.
#include <math.h>
#include <stdio.h>
#include <stdlib.h>
#include <string.h>

#define BUCKET_COUNT 65521
#define WORD_SIZE 31

typedef struct {
    int length;
    char (*words)[WORD_SIZE];
} Text;

// Słowo i liczby jego wystąpień w kolejnych klasach.
typedef struct Entry {
    char word[WORD_SIZE];
    struct Entry *next;
    int counts[];
} Entry;

// Słownik jest tablicą haszującą z listą wpisów w każdym kubełku.
typedef struct {
    int class_count;
    int vocabulary_size;
    int *text_counts;
    int *word_totals;
    Entry **buckets;
} NaiveBayes;

static void *allocate_zeroed(int count, size_t item_size) {
    void *array = calloc((size_t)count, item_size);
    if (array == NULL && count > 0) {
        exit(EXIT_FAILURE);
    }
    return array;
}

NaiveBayes create_model(int class_count) {
    NaiveBayes model = {.class_count = class_count};
    model.text_counts = allocate_zeroed(class_count, sizeof(int));
    model.word_totals = allocate_zeroed(class_count, sizeof(int));
    model.buckets = allocate_zeroed(BUCKET_COUNT, sizeof(Entry *));
    return model;
}

// Zwraca adres wskaźnika na wpis słowa; dla nowego słowa jest on pusty.
static Entry **find_link(const NaiveBayes *model, const char *word) {
    unsigned long hash = 0;
    for (const char *letter = word; *letter != '\0'; letter++) {
        hash = (hash * 31 + (unsigned char)*letter) % BUCKET_COUNT;
    }
    Entry **link = &model->buckets[hash];
    while (*link != NULL && strcmp((*link)->word, word) != 0) {
        link = &(*link)->next;
    }
    return link;
}

void add_text(NaiveBayes *model, Text text, int label) {
    size_t entry_size = sizeof(Entry) + model->class_count * sizeof(int);
    model->text_counts[label]++;
    model->word_totals[label] += text.length;
    for (int i = 0; i < text.length; i++) {
        Entry **link = find_link(model, text.words[i]);
        if (*link == NULL) {
            *link = allocate_zeroed(1, entry_size);
            strcpy((*link)->word, text.words[i]);
            model->vocabulary_size++;
        }
        (*link)->counts[label]++;
    }
}

static double compute_log_score(const NaiveBayes *model, Text text, int label) {
    double denominator = model->word_totals[label] + model->vocabulary_size;
    // Dzielenie przez n pomijamy, bo jest wspólne dla wszystkich klas.
    double score = log(model->text_counts[label]);
    for (int i = 0; i < text.length; i++) {
        const Entry *entry = *find_link(model, text.words[i]);
        if (entry != NULL) {
            score += log((entry->counts[label] + 1) / denominator);
        }
    }
    return score;
}

// Wypełnia probabilities i zwraca numer najbardziej prawdopodobnej klasy.
int classify_text(const NaiveBayes *model, Text text, double probabilities[]) {
    double *scores = allocate_zeroed(model->class_count, sizeof *scores);
    int best_label = 0;
    for (int k = 0; k < model->class_count; k++) {
        scores[k] = compute_log_score(model, text, k);
        if (scores[k] > scores[best_label]) {
            best_label = k;
        }
    }
    // Po odjęciu maksimum największa potęga to 1, więc suma nie jest zerem.
    double total = 0;
    for (int k = 0; k < model->class_count; k++) {
        probabilities[k] = exp(scores[k] - scores[best_label]);
        total += probabilities[k];
    }
    for (int k = 0; k < model->class_count; k++) {
        probabilities[k] /= total;
    }
    free(scores);
    return best_label;
}

void free_model(NaiveBayes *model) {
    for (int i = 0; i < BUCKET_COUNT; i++) {
        while (model->buckets[i] != NULL) {
            Entry *entry = model->buckets[i];
            model->buckets[i] = entry->next;
            free(entry);
        }
    }
    free(model->buckets);
    free(model->word_totals);
    free(model->text_counts);
}

static int read_integer(void) {
    int value;
    if (scanf("%d", &value) != 1) {
        exit(EXIT_FAILURE);
    }
    return value;
}

static Text read_text(void) {
    Text text = {.length = read_integer()};
    text.words = allocate_zeroed(text.length, sizeof *text.words);
    for (int i = 0; i < text.length; i++) {
        if (scanf("%30s", text.words[i]) != 1) {
            exit(EXIT_FAILURE);
        }
    }
    return text;
}

int main(void) {
    int count = read_integer();
    int class_count = read_integer();
    int query_count = read_integer();
    NaiveBayes model = create_model(class_count);
    for (int i = 0; i < count; i++) {
        int label = read_integer();
        Text text = read_text();
        add_text(&model, text, label);
        free(text.words);
    }

    double *probabilities = allocate_zeroed(class_count, sizeof(double));
    for (int i = 0; i < query_count; i++) {
        Text text = read_text();
        printf("%d", classify_text(&model, text, probabilities));
        for (int k = 0; k < class_count; k++) {
            printf(" %.4f", probabilities[k]);
        }
        putchar('\n');
        free(text.words);
    }
    free(probabilities);
    free_model(&model);
    return EXIT_SUCCESS;
}
