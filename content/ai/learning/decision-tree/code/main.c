// Drzewo decyzyjne ID3: dzieli przykłady według przyrostu informacji.
// Wejście: n, d, q, liczby wartości cech, n przykładów z etykietą i q zapytań.
// Wyjście: drzewo w zapisie nawiasowym, a pod nim etykiety dla zapytań.
#include <math.h>
#include <stdbool.h>
#include <stdio.h>
#include <stdlib.h>

#define MAX_DIMENSION 100
#define MAX_VALUE_COUNT 10
#define LABEL_COUNT 10
#define EPSILON 1e-9

typedef struct {
    int features[MAX_DIMENSION];
    int label;
} Sample;

typedef struct {
    int dimension;
    int value_counts[MAX_DIMENSION];
    // Cechy, o które pytają przodkowie budowanego węzła.
    bool is_used[MAX_DIMENSION];
} FeatureSet;

// Liść nie ma dzieci.
typedef struct Node {
    int label;
    int feature;
    int child_count;
    struct Node *children[MAX_VALUE_COUNT];
} Node;

static Node *create_leaf(int label) {
    Node *node = malloc(sizeof *node);
    if (node == NULL) {
        exit(EXIT_FAILURE);
    }
    *node = (Node){.label = label};
    return node;
}

static double compute_entropy(const int label_counts[], int total) {
    double entropy = 0;
    for (int label = 0; label < LABEL_COUNT; label++) {
        if (label_counts[label] > 0) {
            double share = (double)label_counts[label] / total;
            entropy -= share * log2(share);
        }
    }
    return entropy;
}

static double compute_conditional_entropy(const Sample samples[], int count,
                                          int feature) {
    int label_counts[MAX_VALUE_COUNT][LABEL_COUNT] = {{0}};
    int sizes[MAX_VALUE_COUNT] = {0};
    for (int i = 0; i < count; i++) {
        int value = samples[i].features[feature];
        label_counts[value][samples[i].label]++;
        sizes[value]++;
    }
    double sum = 0;
    for (int v = 0; v < MAX_VALUE_COUNT; v++) {
        sum += sizes[v] * compute_entropy(label_counts[v], sizes[v]);
    }
    return sum / count;
}

// Największy przyrost daje cecha o najmniejszej entropii warunkowej.
// Wynik -1 oznacza, że wszystkie cechy są już użyte.
static int choose_feature(const Sample samples[], int count,
                          const FeatureSet *features) {
    int best_feature = -1;
    double best_entropy = INFINITY;
    for (int feature = 0; feature < features->dimension; feature++) {
        if (features->is_used[feature]) {
            continue;
        }
        double entropy = compute_conditional_entropy(samples, count, feature);
        // Dzięki tolerancji o remisie nie rozstrzygają błędy zaokrągleń.
        if (entropy < best_entropy - EPSILON) {
            best_feature = feature;
            best_entropy = entropy;
        }
    }
    return best_feature;
}

// Przenosi na początek przykłady o danej wartości cechy i zwraca ich liczbę.
static int partition_samples(Sample samples[], int count, int feature,
                             int value) {
    int size = 0;
    for (int i = 0; i < count; i++) {
        if (samples[i].features[feature] == value) {
            Sample sample = samples[i];
            samples[i] = samples[size];
            samples[size++] = sample;
        }
    }
    return size;
}

// Zmienia kolejność przykładów w tablicy samples.
Node *build_decision_tree(Sample samples[], int count, FeatureSet *features) {
    int label_counts[LABEL_COUNT] = {0};
    for (int i = 0; i < count; i++) {
        label_counts[samples[i].label]++;
    }
    int majority = 0;
    for (int label = 1; label < LABEL_COUNT; label++) {
        if (label_counts[label] > label_counts[majority]) {
            majority = label;
        }
    }
    Node *node = create_leaf(majority);
    int feature = choose_feature(samples, count, features);
    if (label_counts[majority] == count || feature < 0) {
        return node;
    }

    node->feature = feature;
    node->child_count = features->value_counts[feature];
    features->is_used[feature] = true;
    for (int v = 0; v < node->child_count; v++) {
        int size = partition_samples(samples, count, feature, v);
        if (size == 0) {
            node->children[v] = create_leaf(majority);
        } else {
            node->children[v] = build_decision_tree(samples, size, features);
        }
    }
    features->is_used[feature] = false;
    return node;
}

int predict_label(const Node *node, const int features[]) {
    while (node->child_count > 0) {
        node = node->children[features[node->feature]];
    }
    return node->label;
}

void free_tree(Node *node) {
    for (int v = 0; v < node->child_count; v++) {
        free_tree(node->children[v]);
    }
    free(node);
}

static void print_tree(const Node *node) {
    if (node->child_count == 0) {
        printf("%d", node->label);
        return;
    }
    printf("x%d(", node->feature);
    for (int v = 0; v < node->child_count; v++) {
        print_tree(node->children[v]);
        putchar(v + 1 < node->child_count ? ' ' : ')');
    }
}

static int read_integer(void) {
    int value;
    if (scanf("%d", &value) != 1) {
        exit(EXIT_FAILURE);
    }
    return value;
}

static void read_integers(int values[], int length) {
    for (int i = 0; i < length; i++) {
        values[i] = read_integer();
    }
}

int main(void) {
    int count = read_integer();
    int dimension = read_integer();
    int query_count = read_integer();
    if (count < 1 || dimension > MAX_DIMENSION) {
        return EXIT_FAILURE;
    }
    FeatureSet features = {.dimension = dimension};
    read_integers(features.value_counts, dimension);
    Sample *samples = calloc((size_t)count, sizeof *samples);
    if (samples == NULL) {
        return EXIT_FAILURE;
    }
    for (int i = 0; i < count; i++) {
        read_integers(samples[i].features, dimension);
        samples[i].label = read_integer();
    }

    Node *root = build_decision_tree(samples, count, &features);

    print_tree(root);
    putchar('\n');
    for (int i = 0; i < query_count; i++) {
        int query[MAX_DIMENSION];
        read_integers(query, dimension);
        printf("%d\n", predict_label(root, query));
    }
    free_tree(root);
    free(samples);
    return EXIT_SUCCESS;
}
